package entity

import (
	"reflect"

	"github.com/google/uuid"
)

// getID reads the field ID, which every generated entity type has.
func getID(record any) uuid.UUID {
	id, _ := reflect.TypeAssert[uuid.UUID](reflect.ValueOf(record).FieldByName("ID"))
	return id
}

// replaceNilSlices makes every slice under pointer encode as [] instead of null.
func replaceNilSlices(pointer any) {
	replaceNilSlicesInValue(reflect.ValueOf(pointer))
}

func replaceNilSlicesInValue(value reflect.Value) {
	switch value.Kind() {
	case reflect.Pointer:
		replaceNilSlicesInValue(value.Elem())
	case reflect.Struct:
		for index := range value.NumField() {
			if field := value.Field(index); field.CanSet() {
				replaceNilSlicesInValue(field)
			}
		}
	case reflect.Slice:
		if value.IsNil() {
			value.Set(reflect.MakeSlice(value.Type(), 0, 0))
		}
		for index := range value.Len() {
			replaceNilSlicesInValue(value.Index(index))
		}
	default:
	}
}
