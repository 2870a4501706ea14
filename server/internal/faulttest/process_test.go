//go:build unix

package faulttest

import (
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	waitTimeout     = 2 * time.Minute
	pollInterval    = 50 * time.Millisecond
	loggedLineCount = 15
)

// process is a child process that ends with its test at the latest.
type process struct {
	t       *testing.T
	command *exec.Cmd
	exited  chan struct{}
	// exitError is set before exited closes.
	exitError error
}

// startProcess starts command, and sends it cleanupSignal if it still runs when t ends.
func startProcess(t *testing.T, command *exec.Cmd, cleanupSignal os.Signal) *process {
	t.Helper()
	logFile, err := os.Create(filepath.Join(t.TempDir(), "output.log"))
	require.NoError(t, err)
	defer logFile.Close()
	command.Stdout, command.Stderr = logFile, logFile
	require.NoError(t, command.Start())

	started := &process{t: t, command: command, exited: make(chan struct{})}
	go func() {
		started.exitError = command.Wait()
		close(started.exited)
	}()
	t.Cleanup(func() {
		if t.Failed() {
			t.Logf("last output of %s:\n%s", command, readLastLines(t, logFile.Name()))
		}
		if started.isRunning() {
			started.stop(cleanupSignal)
		}
	})
	return started
}

func (p *process) isRunning() bool {
	select {
	case <-p.exited:
		return false
	default:
		return true
	}
}

func (p *process) sendSignal(signal os.Signal) {
	p.t.Helper()
	require.NoError(p.t, p.command.Process.Signal(signal))
}

func (p *process) waitForExit() {
	p.t.Helper()
	waitUntil(p.t, p.command.Path+" exits", func() bool { return !p.isRunning() })
}

func (p *process) stop(signal os.Signal) {
	p.t.Helper()
	p.sendSignal(signal)
	p.waitForExit()
}

// waitUntilReady polls isReady, and fails at once if the process exits.
func (p *process) waitUntilReady(isReady func() bool) {
	p.t.Helper()
	waitUntil(p.t, p.command.Path+" is ready", func() bool { return !p.isRunning() || isReady() })
	require.True(p.t, p.isRunning(), "%s exited", p.command)
}

func waitUntil(t *testing.T, description string, isDone func() bool) {
	t.Helper()
	require.Eventually(t, isDone, waitTimeout, pollInterval, "timed out waiting until %s", description)
}

func runCommand(t *testing.T, command *exec.Cmd) {
	t.Helper()
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s:\n%s", command, output)
}

// readLastLines omits the server's INFO lines, of which there is one for each write.
func readLastLines(t *testing.T, path string) string {
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	var lines []string
	for line := range strings.Lines(string(content)) {
		if !strings.Contains(line, `"level":"INFO"`) {
			lines = append(lines, line)
		}
	}
	return strings.Join(lines[max(len(lines)-loggedLineCount, 0):], "")
}

func findFreeAddress(t *testing.T) *net.TCPAddr {
	t.Helper()
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	defer listener.Close()
	return listener.Addr().(*net.TCPAddr)
}
