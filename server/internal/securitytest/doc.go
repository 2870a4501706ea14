// Package securitytest holds the tests that cover every operation of openapi.yaml: permissions, bad input and privacy.
package securitytest
