package lyrics

import (
	"context"
	"errors"
)

// ErrQueueFull means that too many chunks are already waiting.
var ErrQueueFull = errors.New("recognition queue is full")

// Queue is a Recognizer that bounds the work handed to another.
type Queue struct {
	recognizer Recognizer
	admitted   chan struct{}
	running    chan struct{}
}

// NewQueue runs concurrency chunks at once and lets capacity more wait.
func NewQueue(recognizer Recognizer, concurrency, capacity int) *Queue {
	return &Queue{
		recognizer: recognizer,
		admitted:   make(chan struct{}, concurrency+capacity),
		running:    make(chan struct{}, concurrency),
	}
}

// Recognize implements Recognizer.
func (q *Queue) Recognize(ctx context.Context, chunk Chunk) (Transcript, error) {
	select {
	case q.admitted <- struct{}{}:
		defer func() { <-q.admitted }()
	default:
		return Transcript{}, ErrQueueFull
	}
	select {
	case q.running <- struct{}{}:
		defer func() { <-q.running }()
		return q.recognizer.Recognize(ctx, chunk)
	case <-ctx.Done():
		return Transcript{}, ctx.Err()
	}
}

// Len is the number of chunks that are running or waiting.
func (q *Queue) Len() int {
	return len(q.admitted)
}
