// Package renewal holds the dates on which the childminder's certificates, insurance and fees are due.
package renewal

import (
	"wellies/server/internal/api/oapi"
	"wellies/server/internal/entity"
)

// Table stores renewals.
var Table = entity.Table[oapi.Renewal]{Entity: "renewal", Name: "renewals"}

// Definition holds the rules of a renewal, which no parent sees.
var Definition = entity.Definition[oapi.Renewal]{Table: Table, ChildminderOperations: entity.AllOperations}
