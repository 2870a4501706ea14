// Package faulttest runs real server processes through crashes, outages, shutdown, backup and restore.
// Its tests run only with the -faults flag; docs/backup.md describes them.
package faulttest
