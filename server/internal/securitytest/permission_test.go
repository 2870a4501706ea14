package securitytest

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/routers"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/apitest"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/httpapi"
)

const databaseDump = `SELECT schema_to_xml('public', false, false, '')::text`

func startServer(t *testing.T) *apitest.Server {
	server := apitest.NewServer(t)
	server.StartWorkers()
	return server
}

func (r operationRow) isRead() bool { return strings.HasPrefix(r.call, http.MethodGet) }

func (r operationRow) findRoute(t *testing.T) *routers.Route {
	router, err := apitest.LoadContractRouter()
	require.NoError(t, err)
	method, path, _ := strings.Cut(r.call, " ")
	route, _, err := router.FindRoute(httptest.NewRequest(method, path, nil))
	require.NoError(t, err, r.call)
	return route
}

func TestEveryOperationHasARow(t *testing.T) {
	contract, err := httpapi.LoadContract()
	require.NoError(t, err)
	hasRow := map[string]bool{}
	for _, row := range operationRows {
		hasRow[row.findRoute(t).Operation.OperationID] = true
	}

	for _, pathItem := range contract.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			assert.True(t, hasRow[operation.OperationID], "operationRows lacks %s", operation.OperationID)
		}
	}
}

func TestEachCallerGetsTheExpectedStatus(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	current := newScenario(server)
	for _, row := range operationRows {
		for sender := range callerCount {
			response := current.send(sender, row)

			assert.Equal(t, row.expected[sender], response.Status, "%s as %s: %s", row.call, sender, response.Body)
			if !row.isRead() && response.Status < http.StatusBadRequest {
				current = newScenario(server)
			}
		}
	}
}

func TestRefusedCallsChangeNothing(t *testing.T) {
	server := apitest.NewServer(t)
	current := newScenario(server)
	before := fixture.QueryValue[string](server.Store, databaseDump)

	for _, row := range operationRows {
		for sender := range callerCount {
			if status := row.expected[sender]; status == http.StatusForbidden || status == http.StatusNotFound {
				current.send(sender, row)
			}
		}
	}

	assert.Equal(t, before, fixture.QueryValue[string](server.Store, databaseDump))
}

func TestPrivateTextReachesOnlyItsReaders(t *testing.T) {
	current := newScenario(startServer(t))
	expectedReaders := map[string][]caller{
		patientName:   {patient, owner, linkedClinic},
		requestReason: {patient, owner, linkedClinic},
		licenceNumber: {owner},
	}

	readers := map[string][]caller{}
	for sender := range callerCount {
		var received strings.Builder
		for _, row := range operationRows {
			if row.isRead() {
				received.Write(current.send(sender, row).Body)
			}
		}
		for text := range expectedReaders {
			if strings.Contains(received.String(), text) {
				readers[text] = append(readers[text], sender)
			}
		}
	}

	assert.Equal(t, expectedReaders, readers)
}
