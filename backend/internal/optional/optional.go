// Package optional converts between values and the pointers that stand for optional JSON fields.
package optional

// OmitZero returns a pointer to value, or nil for the zero value.
func OmitZero[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}

// GetValue returns the value of field, or the zero value for nil.
func GetValue[Value any](field *Value) Value {
	if field == nil {
		var zero Value
		return zero
	}
	return *field
}
