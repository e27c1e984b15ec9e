package lyrics

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
)

const (
	maxResponseBytes = 4 << 20
	// whisper.cpp refuses or ignores anything shorter, and no word fits in it.
	minDurationSec = 0.1
)

// WhisperClient is a Recognizer backed by whisper.cpp's whisper-server.
type WhisperClient struct {
	baseURL string
	client  *http.Client
}

// NewWhisperClient calls the whisper-server at baseURL.
func NewWhisperClient(baseURL string) *WhisperClient {
	return &WhisperClient{baseURL: baseURL, client: &http.Client{}}
}

type whisperResponse struct {
	Error    json.RawMessage  `json:"error"`
	Language string           `json:"language"`
	Segments []whisperSegment `json:"segments"`
}

// Recognize implements Recognizer.
func (w *WhisperClient) Recognize(ctx context.Context, chunk Chunk) (Transcript, error) {
	if chunk.Audio.DurationSec() < minDurationSec {
		return Transcript{}, nil
	}
	response, err := w.requestInference(ctx, chunk)
	if ctx.Err() != nil {
		return Transcript{}, ctx.Err()
	}
	if err != nil {
		return Transcript{}, fmt.Errorf("%w: %w", ErrRecognitionFailed, err)
	}
	var transcript Transcript
	for _, segment := range response.Segments {
		if words := segment.extractWords(chunk); len(words) > 0 {
			transcript.Segments = append(transcript.Segments, Segment{Words: words})
			transcript.Language = languageCodes[response.Language]
		}
	}
	return transcript, nil
}

func (w *WhisperClient) requestInference(ctx context.Context, chunk Chunk) (whisperResponse, error) {
	body, contentType, err := encodeInferenceForm(chunk)
	if err != nil {
		return whisperResponse{}, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, w.baseURL+"/inference", body)
	if err != nil {
		return whisperResponse{}, err
	}
	request.Header.Set("Content-Type", contentType)
	response, err := w.client.Do(request)
	if err != nil {
		return whisperResponse{}, err
	}
	defer response.Body.Close()

	if response.StatusCode != http.StatusOK {
		return whisperResponse{}, fmt.Errorf("status %d", response.StatusCode)
	}
	var decoded whisperResponse
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&decoded); err != nil {
		return whisperResponse{}, fmt.Errorf("decode response: %w", err)
	}
	// whisper-server reports some failures with status 200.
	if decoded.Error != nil || decoded.Segments == nil {
		return whisperResponse{}, errors.New("response has an error or no segments")
	}
	return decoded, nil
}

// encodeInferenceForm sets every field, because older versions of
// whisper-server keep the values of a request that failed.
func encodeInferenceForm(chunk Chunk) (body *bytes.Buffer, contentType string, err error) {
	body = &bytes.Buffer{}
	form := multipart.NewWriter(body)
	for name, value := range map[string]string{
		"response_format":           "verbose_json",
		"language":                  cmp.Or(chunk.Language, "auto"),
		"no_language_probabilities": "true",
		"max_len":                   "1000",
		"split_on_word":             "true",
		"suppress_nst":              "true",
		"temperature":               "0",
		"temperature_inc":           "0.2",
		"no_timestamps":             "false",
		"translate":                 "false",
	} {
		if err := form.WriteField(name, value); err != nil {
			return nil, "", err
		}
	}
	file, err := form.CreateFormFile("file", "chunk.wav")
	if err != nil {
		return nil, "", err
	}
	if _, err := file.Write(chunk.Audio.EncodeWAV()); err != nil {
		return nil, "", err
	}
	return body, form.FormDataContentType(), form.Close()
}
