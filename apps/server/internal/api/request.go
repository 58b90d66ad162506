package api

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"reflect"
	"strings"
	"unicode"

	"github.com/go-playground/validator/v10"

	"firsthand/server/internal/mentor"
)

const maxBodyBytes = 512 << 10

var (
	errBodyTooLarge  = fmt.Errorf("body must be at most %d bytes", maxBodyBytes)
	errMalformedBody = &fieldError{field: "body", reason: "must be one JSON object"}
	errEmptyDay      = &fieldError{field: "day", reason: "must have at least one answer"}

	requestValidator = newRequestValidator()
)

// fieldError describes an invalid request field without quoting its value.
type fieldError struct {
	field  string
	reason string
}

func (e *fieldError) Error() string {
	return e.field + " " + e.reason
}

// readDay decodes, sanitizes and validates the body of POST /mentor.
func readDay(w http.ResponseWriter, r *http.Request) (mentor.Day, error) {
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxBodyBytes))
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return mentor.Day{}, errBodyTooLarge
	}
	if err != nil {
		return mentor.Day{}, errMalformedBody
	}
	request, err := decodeRequest(body)
	if err != nil {
		return mentor.Day{}, err
	}
	sanitizeRequest(&request)
	if err := validateRequest(request); err != nil {
		return mentor.Day{}, err
	}
	return mentor.Day{
		Outcome:          request.Day.Outcome,
		ValueName:        request.ValueName,
		ExpectedObstacle: request.Day.Obstacle,
		IfThenRule:       request.Day.IfThen,
		OutcomeDone:      request.Day.EvDone,
		ObstacleAppeared: request.Day.ObstacleAppeared,
		FollowedRule:     request.Day.FollowedRule,
		WorkDone:         request.Day.WorkDone,
		Result:           request.Day.Result,
		Avoided:          request.Day.Avoided,
	}, nil
}

func decodeRequest(body []byte) (MentorRequest, error) {
	// Unlike Decoder.Decode, json.Valid rejects data after the first value.
	if !json.Valid(body) {
		return MentorRequest{}, errMalformedBody
	}
	decoder := json.NewDecoder(bytes.NewReader(body))
	decoder.DisallowUnknownFields()
	var request MentorRequest
	if err := decoder.Decode(&request); err != nil {
		return MentorRequest{}, convertDecodeError(err)
	}
	return request, nil
}

func convertDecodeError(err error) *fieldError {
	if typeErr, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeErr.Field != "" {
		return &fieldError{field: typeErr.Field, reason: "has the wrong type"}
	}
	// encoding/json has no error type for an unknown field.
	if quotedName, ok := strings.CutPrefix(err.Error(), "json: unknown field "); ok {
		return &fieldError{field: strings.Trim(quotedName, `"`), reason: "is not a known field"}
	}
	return errMalformedBody
}

func sanitizeRequest(request *MentorRequest) {
	day := &request.Day
	day.Outcome = sanitizeText(day.Outcome)
	day.Obstacle = sanitizeText(day.Obstacle)
	day.IfThen = sanitizeText(day.IfThen)
	day.Avoided = sanitizeOptionalText(day.Avoided)
	day.WorkDone = sanitizeOptionalText(day.WorkDone)
	day.Result = sanitizeOptionalText(day.Result)
	request.ValueName = sanitizeOptionalText(request.ValueName)
}

// sanitizeText matches the app's function of the same name, so both count the same length.
func sanitizeText(text string) string {
	return strings.TrimFunc(strings.ReplaceAll(text, "\x00", ""), isJavaScriptWhitespace)
}

func sanitizeOptionalText(text *string) *string {
	if text == nil {
		return nil
	}
	sanitizedText := sanitizeText(*text)
	if sanitizedText == "" {
		return nil
	}
	return &sanitizedText
}

// isJavaScriptWhitespace reports whether String.prototype.trim removes codePoint.
func isJavaScriptWhitespace(codePoint rune) bool {
	return codePoint == '\uFEFF' || (unicode.IsSpace(codePoint) && codePoint != '\u0085')
}

func validateRequest(request MentorRequest) error {
	if request.Day == (MentorDay{}) {
		return errEmptyDay
	}
	err := requestValidator.Struct(request)
	if violations, ok := errors.AsType[validator.ValidationErrors](err); ok {
		return convertViolation(violations[0])
	}
	return err
}

func convertViolation(violation validator.FieldError) *fieldError {
	field := strings.TrimPrefix(violation.Namespace(), "MentorRequest.")
	switch violation.Tag() {
	case "max":
		return &fieldError{field: field, reason: "must be at most " + violation.Param() + " code points"}
	case "oneof":
		return &fieldError{field: field, reason: "must be null or one of: " + violation.Param()}
	default:
		return &fieldError{field: field, reason: "is invalid"}
	}
}

// newRequestValidator returns a validator that reports fields by their JSON names.
func newRequestValidator() *validator.Validate {
	validate := validator.New()
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	return validate
}
