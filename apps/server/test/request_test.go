package test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// buildBody returns validBody with overrides applied. Keys are paths such as "day.outcome".
func buildBody(t *testing.T, overrides map[string]any) string {
	var body map[string]any
	require.NoError(t, json.Unmarshal([]byte(validBody), &body))
	for path, value := range overrides {
		if name, isDayField := strings.CutPrefix(path, "day."); isDayField {
			body["day"].(map[string]any)[name] = value
		} else {
			body[path] = value
		}
	}
	bodyJSON, err := json.Marshal(body)
	require.NoError(t, err)
	return string(bodyJSON)
}

// getMaxLengths returns the maxLength that openapi.yaml gives each text field, by path.
func getMaxLengths() map[string]int {
	maxLengths := map[string]int{}
	for schemaName, prefix := range map[string]string{"MentorRequest": "", "MentorDay": "day."} {
		for name, property := range openAPISpec.Components.Schemas[schemaName].Value.Properties {
			if maxLength := property.Value.MaxLength; maxLength != nil {
				maxLengths[prefix+name] = int(*maxLength)
			}
		}
	}
	return maxLengths
}

func buildLongestBody(t *testing.T, codePoint string) string {
	overrides := map[string]any{}
	for path, maxLength := range getMaxLengths() {
		overrides[path] = strings.Repeat(codePoint, maxLength)
	}
	return buildBody(t, overrides)
}

func TestDayThatTheAppCanSaveIsAccepted(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, nil)

	for name, body := range map[string]string{
		"longest text in emoji":              buildLongestBody(t, "😀"),
		"longest text in escaped characters": buildLongestBody(t, "\x01"),
		"longest text inside padding": buildBody(t, map[string]any{
			"day.outcome": "\uFEFF \x00" + strings.Repeat("a", 200) + "\n",
		}),
		"lone surrogate": strings.Replace(validBody, "Email", `\ud83d`, 1),
		"one answer and no morning": `{"valueName":null,"day":{"outcome":"","obstacle":"","ifThen":"",
			"evDone":null,"obstacleAppeared":false,"followedRule":null,
			"avoided":null,"workDone":null,"result":null}}`,
	} {
		t.Run(name, func(t *testing.T) {
			response := server.postMentor(t, f.addSubscriber(t), body)

			require.Equal(t, http.StatusOK, response.status, response.body)
		})
	}
}

func TestEveryDocumentedEnumValueIsAccepted(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, nil)
	dayProperties := openAPISpec.Components.Schemas["MentorDay"].Value.Properties

	for _, name := range []string{"evDone", "followedRule"} {
		for _, value := range dayProperties[name].Value.Enum {
			response := server.postMentor(t, f.addSubscriber(t), buildBody(t, map[string]any{"day." + name: value}))

			require.Equal(t, http.StatusOK, response.status, "%s = %v", name, value)
		}
	}
}

func TestOverlongTextIs400WithItsField(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, nil)

	for path, maxLength := range getMaxLengths() {
		t.Run(path, func(t *testing.T) {
			body := buildBody(t, map[string]any{path: strings.Repeat("a", maxLength+1)})

			response := server.postMentor(t, f.addSubscriber(t), body)

			require.Equal(t, http.StatusBadRequest, response.status)
			require.Equal(t, &path, response.decodeError(t).Field)
		})
	}
}

func TestMalformedBodyIs400WithItsField(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, nil)

	for name, testCase := range map[string]struct{ body, expectedField string }{
		"no body":              {``, "body"},
		"truncated JSON":       {`{"day":`, "body"},
		"array":                {`[]`, "body"},
		"trailing data":        {validBody + `{}`, "body"},
		"unknown field":        {buildBody(t, map[string]any{"model": "other"}), "model"},
		"unknown day field":    {buildBody(t, map[string]any{"day.middayNote": "Busy"}), "middayNote"},
		"number for text":      {buildBody(t, map[string]any{"day.outcome": 1}), "day.outcome"},
		"text for boolean":     {buildBody(t, map[string]any{"day.obstacleAppeared": "yes"}), "day.obstacleAppeared"},
		"unknown evDone":       {buildBody(t, map[string]any{"day.evDone": "na"}), "day.evDone"},
		"empty followedRule":   {buildBody(t, map[string]any{"day.followedRule": ""}), "day.followedRule"},
		"no day":               {`{"valueName":"Craft"}`, "day"},
		"day of blank answers": {`{"day":{"outcome":" ","avoided":"\n","evDone":null}}`, "day"},
	} {
		t.Run(name, func(t *testing.T) {
			response := server.postMentor(t, f.addSubscriber(t), testCase.body)

			require.Equal(t, http.StatusBadRequest, response.status)
			require.Equal(t, &testCase.expectedField, response.decodeError(t).Field)
		})
	}
}

func TestBodyLimitIs512KiB(t *testing.T) {
	f := newFixture(t)
	server := f.startServer(t, nil)
	proof := f.addSubscriber(t)
	largestBody := validBody + strings.Repeat(" ", 512*1024-len(validBody))

	require.Equal(t, http.StatusOK, server.postMentor(t, proof, largestBody).status)
	require.Equal(t, http.StatusRequestEntityTooLarge, server.postMentor(t, proof, largestBody+" ").status)
}

func TestInvalidBodyCallsNoStore(t *testing.T) {
	f := newFixture(t)

	f.startServer(t, nil).postMentor(t, f.addSubscriber(t), `{}`)

	require.Zero(t, f.appStore.RequestCount())
}
