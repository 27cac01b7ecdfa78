// Package permission holds only tests: the matrix of every route and entity against every kind of caller.
// Each feature registers its rows in a file of its own.
package permission
