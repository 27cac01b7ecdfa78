package job

import "errors"

// RunForEach calls run for every item and joins the errors, so that one failing item never holds up the others.
func RunForEach[Item any](items []Item, run func(item Item) error) error {
	var itemErrors []error
	for _, item := range items {
		itemErrors = append(itemErrors, run(item))
	}
	return errors.Join(itemErrors...)
}
