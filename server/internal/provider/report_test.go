package provider_test

import (
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/provider"
)

func (p *practice) createReport(reporter access.Actor, details string) error {
	return p.service.CreateReport(p.t.Context(), reporter, p.id, provider.ReportInput{Reason: "closed", Details: &details})
}

func (p *practice) listOpenReports() []provider.Report {
	p.t.Helper()
	reports, err := p.service.ListReports(p.t.Context(), provider.ReportFilter{})
	require.NoError(p.t, err)
	return reports
}

func (p *practice) createReporterAtLimit() access.Actor {
	p.t.Helper()
	reporter := p.CreatePatient(fixture.User{})
	for index := range provider.MaxReportsPerDay {
		require.NoError(p.t, p.createReport(reporter, strconv.Itoa(index)))
	}
	return reporter
}

func TestRepeatedReportIsStoredOnce(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	reporter := p.CreatePatient(fixture.User{})

	require.NoError(t, p.createReport(reporter, "Moved away"))
	require.NoError(t, p.createReport(reporter, "Moved away"))

	assert.Len(t, p.listOpenReports(), 1)
}

func TestReportBeyondTheDailyLimitIsRefused(t *testing.T) {
	p := newPractice(t, fixture.Provider{})

	assert.ErrorIs(t, p.createReport(p.createReporterAtLimit(), "One more"), apperror.ErrReportLimitReached)
}

func TestReportLimitEndsAfter24Hours(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	reporter := p.createReporterAtLimit()

	p.Clock.Advance(24 * time.Hour)

	assert.NoError(t, p.createReport(reporter, "One more"))
}

func TestPendingProviderCannotBeReported(t *testing.T) {
	p := newPractice(t, fixture.Provider{Status: "pending"})

	assert.ErrorIs(t, p.createReport(p.CreatePatient(fixture.User{}), ""), apperror.ErrNotFound)
}

func TestReportIsResolvedOnlyOnce(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	require.NoError(t, p.createReport(p.CreatePatient(fixture.User{}), "Moved away"))
	reportID := p.listOpenReports()[0].ID

	require.NoError(t, p.service.ResolveReport(t.Context(), reportID, "Called them", "drita"))

	assert.Empty(t, p.listOpenReports())
	assert.ErrorIs(t, p.service.ResolveReport(t.Context(), reportID, "", "besnik"), provider.ErrNoOpenReport)
}
