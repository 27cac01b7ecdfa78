// Package permission holds only tests: the matrix of every route and entity against every kind of caller.
// Each feature registers its rows in a file of its own. The entity rows also drive the test of extreme values.
package permission
