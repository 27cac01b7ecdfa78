// Package live tells connected devices to pull after a commit, across server processes.
package live

import (
	"context"
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const publishQueueSize = 4096

// Hub relays the ids of changed settings through one Redis channel to the sockets of this process.
// A notification is only a hint: a device that misses one catches up at its next periodic pull.
type Hub struct {
	redisClient  *redis.Client
	channel      string
	publishQueue chan uuid.UUID
	stopped      chan struct{}

	mutex       sync.Mutex
	subscribers map[uuid.UUID]map[chan struct{}]bool
}

// NewHub returns a Hub that exchanges notifications with the processes that use the same namespace.
func NewHub(redisClient *redis.Client, namespace string) *Hub {
	return &Hub{
		redisClient:  redisClient,
		channel:      namespace + ":commits",
		publishQueue: make(chan uuid.UUID, publishQueueSize),
		stopped:      make(chan struct{}),
		subscribers:  map[uuid.UUID]map[chan struct{}]bool{},
	}
}

// Publish announces a commit in a setting. It never blocks, and drops the notification if the queue is full.
func (h *Hub) Publish(settingID uuid.UUID) {
	select {
	case h.publishQueue <- settingID:
	default:
	}
}

// Run relays notifications until ctx is cancelled, and then closes every socket.
func (h *Hub) Run(ctx context.Context) error {
	defer close(h.stopped)
	var publisher sync.WaitGroup
	defer publisher.Wait()
	publisher.Go(func() { h.publishQueued(ctx) })

	subscription := h.redisClient.Subscribe(ctx, h.channel)
	events := subscription.ChannelWithSubscriptions()
	for {
		select {
		case <-ctx.Done():
			return subscription.Close()
		case event := <-events:
			h.dispatchEvent(event)
		}
	}
}

func (h *Hub) publishQueued(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case settingID := <-h.publishQueue:
			if err := h.redisClient.Publish(ctx, h.channel, settingID.String()).Err(); err != nil && ctx.Err() == nil {
				slog.WarnContext(ctx, "publish failed", "setting_id", settingID, "error", err)
			}
		}
	}
}

func (h *Hub) dispatchEvent(event any) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	switch typedEvent := event.(type) {
	case *redis.Message:
		if settingID, err := uuid.Parse(typedEvent.Payload); err == nil {
			signalSubscribers(h.subscribers[settingID])
		}
	case *redis.Subscription:
		// Any commit may have been missed before this connection to Redis was established.
		for _, signals := range h.subscribers {
			signalSubscribers(signals)
		}
	}
}

// signalSubscribers never blocks: a signal that is already pending covers the new commit too.
func signalSubscribers(signals map[chan struct{}]bool) {
	for signal := range signals {
		select {
		case signal <- struct{}{}:
		default:
		}
	}
}

func (h *Hub) subscribe(settingID uuid.UUID) (signals <-chan struct{}, unsubscribe func()) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	signal := make(chan struct{}, 1)
	if h.subscribers[settingID] == nil {
		h.subscribers[settingID] = map[chan struct{}]bool{}
	}
	h.subscribers[settingID][signal] = true

	return signal, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		delete(h.subscribers[settingID], signal)
		if len(h.subscribers[settingID]) == 0 {
			delete(h.subscribers, settingID)
		}
	}
}
