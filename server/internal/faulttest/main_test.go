//go:build unix

package faulttest

import (
	"flag"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"sync/atomic"
	"testing"
)

var (
	isEnabled = flag.Bool("faults", false, "run the fault tests")
	seed      = flag.Uint64("seed", 1, "seed of the traffic")
)

// runSuite sets both paths before the first test.
var vizitaPath, postgresDirectory string

// totals sums the counts of all tests.
var totals struct {
	operations, acknowledgedWrites, retries, faults, lostWrites atomic.Int64
}

func TestMain(m *testing.M) {
	flag.Parse()
	if !*isEnabled {
		fmt.Println("The fault tests run only with -faults.")
		return
	}
	if err := runSuite(m); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runSuite(m *testing.M) (err error) {
	if postgresDirectory, err = findPostgresDirectory(); err != nil {
		return err
	}
	buildDirectory, err := os.MkdirTemp("", "vizita-faults-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(buildDirectory)
	vizitaPath = filepath.Join(buildDirectory, "vizita")
	output, err := exec.Command("go", "build", "-o", vizitaPath, "vizita.app/server/cmd/vizita").CombinedOutput()
	if err != nil {
		return fmt.Errorf("build the server: %w\n%s", err, output)
	}

	// The test binary exits with the result of Run once TestMain returns.
	m.Run()
	fmt.Printf("Seed %d: %d operations, %d acknowledged writes, %d retries, %d faults, %d writes lost\n",
		*seed, totals.operations.Load(), totals.acknowledgedWrites.Load(), totals.retries.Load(),
		totals.faults.Load(), totals.lostWrites.Load())
	return nil
}
