//go:build unix

package faulttest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/emersion/go-ical"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/database"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/httpapi"
)

const (
	maxFutureBookings  = 10
	maxPendingRequests = 3
	// mailTimeout covers the outbox's lease on a mail that a fault interrupted, and its longest retry delay.
	mailTimeout      = 6 * time.Minute
	mailPollInterval = time.Second
)

// checkInvariants lets the recovered instances serve traffic, stops it and runs each check as a subtest.
func (tr *traffic) checkInvariants() {
	tr.t.Helper()
	tr.waitForOperations()
	tr.stop()
	totals.operations.Add(tr.operationCount.Load())
	totals.retries.Add(tr.retryCount.Load())

	tr.t.Run("stored appointments equal the acknowledged ones", tr.checkAcknowledgedWrites)
	tr.t.Run("no confirmed bookings overlap", tr.checkOverlaps)
	tr.t.Run("no patient passes a limit", tr.checkLimits)
	tr.t.Run("search agrees with the database", tr.checkSearch)
	tr.t.Run("every booking mail arrives", tr.checkMail)
}

func (tr *traffic) checkAcknowledgedWrites(t *testing.T) {
	rows, err := database.QueryAll[appointment](t.Context(), tr.store.Pool, `
		SELECT id, status, starts_at AS start, revision
		FROM bookings
		UNION ALL
		SELECT id, status, $1, revision
		FROM appointment_requests`,
		time.Time{})
	require.NoError(t, err)
	storedByID := map[uuid.UUID]appointment{}
	for _, row := range rows {
		storedByID[row.ID] = row
	}

	var writeCount, lostCount int
	for _, device := range tr.devices {
		for _, expected := range device.listAppointments() {
			writeCount += 1 + expected.Revision
			stored, isStored := storedByID[expected.ID]
			if !assert.True(t, isStored, "appointment %s is missing", expected.ID) {
				lostCount += 1 + expected.Revision
			} else if !assert.Equal(t, expected, stored) {
				lostCount += max(expected.Revision-stored.Revision, 1)
			}
			delete(storedByID, expected.ID)
		}
	}
	assert.Empty(t, storedByID, "appointments that no response acknowledged")

	t.Logf("%d operations, %d acknowledged writes, %d retries, %d writes lost",
		tr.operationCount.Load(), writeCount, tr.retryCount.Load(), lostCount)
	totals.acknowledgedWrites.Add(int64(writeCount))
	totals.lostWrites.Add(int64(lostCount))
}

func (tr *traffic) checkOverlaps(t *testing.T) {
	assert.Zero(t, fixture.QueryValue[int](tr.store, `
		SELECT count(*)
		FROM bookings one
		JOIN bookings other ON other.provider_id = one.provider_id AND other.id < one.id
		WHERE one.status = 'confirmed' AND other.status = 'confirmed'
			AND one.starts_at < other.ends_at AND other.starts_at < one.ends_at`))
}

func (tr *traffic) checkLimits(t *testing.T) {
	for _, patient := range tr.patients {
		assert.LessOrEqual(t, patient.bookings.peak, maxFutureBookings, "future bookings of %s", patient.email)
		assert.LessOrEqual(t, patient.requests.peak, maxPendingRequests, "pending requests of %s", patient.email)
	}
}

func (tr *traffic) checkSearch(t *testing.T) {
	providerIDs, err := database.QueryColumn[uuid.UUID](t.Context(), tr.store.Pool, `SELECT id FROM providers`)
	require.NoError(t, err)
	expected := map[uuid.UUID]*time.Time{}
	for _, providerID := range providerIDs {
		expected[providerID] = tr.fetchFirstSlotStart(providerID)
	}
	for _, instance := range tr.instances {
		assert.EventuallyWithT(t, func(collect *assert.CollectT) {
			received, err := send(t.Context(), instance.address, call{path: "/providers"})
			require.NoError(collect, err)
			require.Equal(collect, http.StatusOK, received.status)
			var cards httpapi.ProviderCardList
			require.NoError(collect, json.Unmarshal(received.body, &cards))
			actual := map[uuid.UUID]*time.Time{}
			for _, card := range cards.Items {
				actual[card.ID] = card.NextSlotStart
			}
			assert.Equal(collect, expected, actual)
		}, waitTimeout, pollInterval, "next free slots on %s", instance.address)
	}
}

// fetchFirstSlotStart asks the slot picker, which reads the database instead of the search index.
func (tr *traffic) fetchFirstSlotStart(providerID uuid.UUID) *time.Time {
	slots := fetchJSON[httpapi.SlotDays](tr.instances[0], call{path: fmt.Sprintf("/providers/%s/slots", providerID)})
	for _, day := range slots.Days {
		if len(day.Slots) > 0 {
			return &day.Slots[0].Start
		}
	}
	return nil
}

// checkMail expects one calendar attachment for each confirmation, move and cancellation.
func (tr *traffic) checkMail(t *testing.T) {
	assert.EventuallyWithT(t, func(collect *assert.CollectT) {
		var pendingCount int
		row := tr.store.Pool.QueryRow(t.Context(), `SELECT count(*) FROM outbox WHERE status = 'pending'`)
		require.NoError(collect, row.Scan(&pendingCount))
		assert.Zero(collect, pendingCount)
	}, mailTimeout, mailPollInterval, "pending mail")

	var mailCount, duplicateCount int
	for _, device := range tr.devices {
		deliveryCounts := tr.countDeliveries(t, device.patient)
		for _, booking := range device.listBookings() {
			for revision := range booking.Revision + 1 {
				deliveryCount := deliveryCounts[calendarEvent{uid: booking.ID.String() + "@vizita.app", sequence: revision}]
				assert.Positive(t, deliveryCount, "mail about revision %d of booking %s", revision, booking.ID)
				mailCount++
				duplicateCount += max(deliveryCount-1, 0)
			}
		}
	}
	t.Logf("%d mails, %d duplicates", mailCount, duplicateCount)
}

type calendarEvent struct {
	uid      string
	sequence int
}

func (tr *traffic) countDeliveries(t *testing.T, recipient *patient) map[calendarEvent]int {
	counts := map[calendarEvent]int{}
	for _, message := range tr.smtp.ListMessages(recipient.email) {
		require.Len(t, message.Attachments, 1)
		attachment, err := ical.NewDecoder(bytes.NewReader(message.Attachments[0].Content)).Decode()
		require.NoError(t, err)
		properties := attachment.Events()[0].Props
		sequence, err := properties.Get(ical.PropSequence).Int()
		require.NoError(t, err)
		counts[calendarEvent{uid: properties.Get(ical.PropUID).Value, sequence: sequence}]++
	}
	return counts
}
