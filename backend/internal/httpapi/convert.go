package httpapi

// mapSlice converts each item. The result is never nil, so an empty list is sent as [].
func mapSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}
