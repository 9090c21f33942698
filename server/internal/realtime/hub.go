package realtime

import (
	"sync"

	"github.com/google/uuid"
)

const inboxSize = 256

// inbox holds the messages that one connection has not handled yet. Closing it ends the connection.
type inbox chan message

// hub holds the inboxes of this instance by business.
type hub struct {
	mutex   sync.Mutex
	inboxes map[uuid.UUID]map[inbox]struct{}
}

func (h *hub) subscribe(businessID uuid.UUID) (messages inbox, unsubscribe func()) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	messages = make(inbox, inboxSize)
	if h.inboxes[businessID] == nil {
		h.inboxes[businessID] = map[inbox]struct{}{}
	}
	h.inboxes[businessID][messages] = struct{}{}
	return messages, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		h.removeLocked(businessID, messages)
	}
}

func (h *hub) deliver(delivered message) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.deliverLocked(delivered)
}

func (h *hub) resyncAll() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for businessID := range h.inboxes {
		h.deliverLocked(message{BusinessID: businessID, isResync: true})
	}
}

func (h *hub) closeAll() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for businessID, inboxes := range h.inboxes {
		for messages := range inboxes {
			h.removeLocked(businessID, messages)
		}
	}
}

// deliverLocked disconnects a client that has fallen behind. It refetches when it reconnects.
func (h *hub) deliverLocked(delivered message) {
	for messages := range h.inboxes[delivered.BusinessID] {
		select {
		case messages <- delivered:
		default:
			h.removeLocked(delivered.BusinessID, messages)
		}
	}
}

func (h *hub) removeLocked(businessID uuid.UUID, messages inbox) {
	if _, isSubscribed := h.inboxes[businessID][messages]; !isSubscribed {
		return
	}
	close(messages)
	delete(h.inboxes[businessID], messages)
	if len(h.inboxes[businessID]) == 0 {
		delete(h.inboxes, businessID)
	}
}
