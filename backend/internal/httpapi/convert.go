package httpapi

// mapSlice converts each item. The result is never nil, so an empty list is sent as [].
func mapSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// toOptional returns nil for the zero value, so that the field is omitted from a response.
func toOptional[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}

// fromOptional returns the zero value for a field that a request omitted.
func fromOptional[Value any](field *Value) Value {
	if field == nil {
		var zero Value
		return zero
	}
	return *field
}
