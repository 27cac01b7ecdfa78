// Package entity stores the records that sync carries. A feature declares a Table and a Definition
// for each of its entities, and writes only through the Table, which records every change.
package entity

import (
	"wellies/server/internal/api/oapi"
	"wellies/server/internal/changelog"
	"wellies/server/internal/datetime"
)

// Operations is a set of mutation operations.
type Operations uint8

// The operations that a role may be granted.
const (
	Create Operations = 1 << iota
	Update
	Delete

	AllOperations = Create | Update | Delete
)

var operationsByName = map[oapi.MutationOperation]Operations{
	oapi.MutationOperationCreate: Create,
	oapi.MutationOperationUpdate: Update,
	oapi.MutationOperationDelete: Delete,
}

// DuplicatePolicy decides the result of a create whose id already exists.
type DuplicatePolicy int

// The duplicate policies. The last two suit ids that devices derive deterministically.
const (
	RejectDuplicate DuplicatePolicy = iota
	IgnoreDuplicate
	UpdateDuplicate
)

// Publication says how sync delivers one record. The zero value is an undated record for the childminder alone.
type Publication struct {
	// HistoryDate is set for a record that a first sync may postpone once it is older than 60 days.
	HistoryDate *datetime.Date
	Audience    changelog.Audience
	// ParentRecord is the entity's type in ParentRecordCatalog. It is required with an Audience.
	ParentRecord any
}

// Definition holds the rules of one entity, whose generated type is T. Every field but Table is optional.
type Definition[T any] struct {
	Table Table[T]
	// Publish is called on every write of a record.
	Publish func(tx *Tx, record T) (Publication, error)

	ChildminderOperations Operations
	// ParentOperations apply only to records that the parent can see, of children that the parent can see.
	ParentOperations Operations
	// ParentUpdateFields, if set, lists the only JSON properties that a parent's update may carry.
	ParentUpdateFields []string
	// ImmutableFields lists JSON properties that an update may not change. It always includes childId.
	ImmutableFields []string
	OnDuplicate     DuplicatePolicy

	// BeforeSave checks a create or update mutation that matches the schema, and sets the server's
	// fields on record. stored is nil for a create. Writes by server code do not call it.
	BeforeSave func(tx *Tx, stored, record *T) error
	// ExplainOverlap repeats the table's exclusion constraint in order to name the conflicting record.
	// It follows BeforeSave, and only for a mutation whose first attempt was refused.
	ExplainOverlap func(tx *Tx, record T) error
	// BeforeDelete checks a delete mutation.
	BeforeDelete func(tx *Tx, stored T) error
	// InUseCode replaces record_in_use when a foreign key refuses a delete mutation.
	InUseCode oapi.ErrorCode

	// Listeners react to writes of this or any other entity, whether by a mutation or by server code.
	Listeners []Listener
}

// Registration is a Definition of any type.
type Registration interface {
	getEntity() string
	getTableName() string
	getListeners() []Listener
	applyMutation(tx *Tx, mutation oapi.Mutation, check conflictCheck) error
}

func (d Definition[T]) getEntity() string {
	return d.Table.Entity
}

func (d Definition[T]) getTableName() string {
	return d.Table.Name
}

func (d Definition[T]) getListeners() []Listener {
	return d.Listeners
}

// Listener runs inside the transaction that writes a record. An error rolls the write back.
type Listener struct {
	entity   string
	callback any
}

type (
	changeCallback[T any]    func(tx *Tx, before, after *T) error
	preDeleteCallback[T any] func(tx *Tx, record T) error
)

// OnChange runs callback after each write to table. before is nil for an insert, and after for a delete.
func OnChange[T any](table Table[T], callback func(tx *Tx, before, after *T) error) Listener {
	return Listener{entity: table.Entity, callback: changeCallback[T](callback)}
}

// OnPreDelete runs callback before a record of table is deleted, while rows may still refer to it.
func OnPreDelete[T any](table Table[T], callback func(tx *Tx, record T) error) Listener {
	return Listener{entity: table.Entity, callback: preDeleteCallback[T](callback)}
}

// CascadeDelete deletes the records of dependants whose column refers to a record being deleted from
// owners. Use it in place of ON DELETE CASCADE, which would not tell the devices.
func CascadeDelete[Owner, Dependant any](owners Table[Owner], dependants Table[Dependant], column string) Listener {
	return OnPreDelete(owners, func(tx *Tx, owner Owner) error {
		return dependants.DeleteWhere(tx, column+" = ?", getID(owner))
	})
}
