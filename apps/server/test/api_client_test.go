package test

import (
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/stretchr/testify/require"

	"firsthand/server/internal/api"
)

const validBody = `{
	"day": {
		"outcome": "Finish the chapter",
		"obstacle": "Email",
		"ifThen": "If I open email, then I close it.",
		"evDone": "partly",
		"obstacleAppeared": true,
		"followedRule": "no",
		"avoided": "The ending",
		"workDone": "Six pages",
		"result": "A first draft"
	},
	"valueName": "Craft"
}`

// httpClient keeps no connection open, since an unused one delays a server's shutdown.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}

// apiClient sends requests to one server.
type apiClient struct {
	baseURL string
}

type apiResponse struct {
	status int
	header http.Header
	body   string
}

func (c apiClient) newMentorRequest(t *testing.T, proof, body string) *http.Request {
	request, err := http.NewRequest(http.MethodPost, c.baseURL+"/mentor", strings.NewReader(body))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+proof)
	return request
}

func (c apiClient) postMentor(t *testing.T, proof, body string) apiResponse {
	t.Helper()
	return sendRequest(t, c.newMentorRequest(t, proof, body))
}

func (c apiClient) getHealth(t *testing.T) apiResponse {
	t.Helper()
	request, err := http.NewRequest(http.MethodGet, c.baseURL+"/healthz", nil)
	require.NoError(t, err)
	return sendRequest(t, request)
}

// requireMentorStatus posts validBody with proof and requires expectedStatus.
func (c apiClient) requireMentorStatus(t *testing.T, proof string, expectedStatus int) {
	t.Helper()
	response := c.postMentor(t, proof, validBody)
	require.Equal(t, expectedStatus, response.status, response.body)
}

func (r apiResponse) decodeError(t *testing.T) api.Error {
	var body api.Error
	require.NoError(t, json.Unmarshal([]byte(r.body), &body))
	return body
}

func sendRequest(t *testing.T, request *http.Request) apiResponse {
	t.Helper()
	response, err := fetchValidatedResponse(request)
	require.NoError(t, err)
	return response
}

// fetchValidatedResponse returns an error unless the status, headers and body match openapi.yaml.
func fetchValidatedResponse(request *http.Request) (apiResponse, error) {
	response, err := httpClient.Do(request)
	if err != nil {
		return apiResponse{}, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	if err != nil {
		return apiResponse{}, err
	}

	operation := openAPISpec.Paths.Find(request.URL.Path).GetOperation(request.Method)
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{
			Request: request,
			Route:   &routers.Route{Spec: openAPISpec, Operation: operation},
		},
		Status:  response.StatusCode,
		Header:  response.Header,
		Options: &openapi3filter.Options{IncludeResponseStatus: true},
	}
	err = openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(body))
	return apiResponse{status: response.StatusCode, header: response.Header, body: string(body)}, err
}
