package catalog

import (
	"github.com/samber/lo"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/productrule"
	"sizerun.app/server/internal/text"
)

// optionChange is an edit of a product's colours, or of its sizes.
type optionChange struct {
	// names is the list after the edit.
	names []string
	// newNameByOldKey has an entry for each earlier name that continues, renamed or not.
	newNameByOldKey map[string]string
}

// getNewName returns the name that a variant's colour or size has after the edit. The bool is
// false when it was removed.
func (change optionChange) getNewName(oldName string) (string, bool) {
	newName, isKept := change.newNameByOldKey[text.FoldCase(oldName)]
	if !isKept {
		return oldName, false
	}
	return newName, true
}

// resolveOptionChange applies renames to oldNames, and then requestedNames unless it is nil.
// renamesField names the request's field in a refusal.
func resolveOptionChange(oldNames []string, requestedNames *[]string, renames []api.OptionRename, renamesField string) (optionChange, error) {
	renamedByOldKey, err := indexRenames(oldNames, renames, renamesField)
	if err != nil {
		return optionChange{}, err
	}
	renamedNames := lo.Map(oldNames, func(name string, _ int) string { return lo.ValueOr(renamedByOldKey, text.FoldCase(name), name) })
	if requestedNames == nil && len(productrule.NormalizeOptions(renamedNames)) < len(oldNames) {
		return optionChange{}, apperror.InvalidField(renamesField, "%s gives a name that the product already has", renamesField)
	}
	names := productrule.NormalizeOptions(lo.FromPtrOr(requestedNames, renamedNames))
	unclaimedIndexByKey := lo.SliceToMapI(names, func(name string, index int) (string, int) { return text.FoldCase(name), index })

	// Renamed names claim their entry first: an earlier name that a rename takes over is removed.
	change := optionChange{names: names, newNameByOldKey: map[string]string{}}
	claimEntry := func(oldKey, newName string) bool {
		index, isListed := unclaimedIndexByKey[text.FoldCase(newName)]
		if isListed {
			delete(unclaimedIndexByKey, text.FoldCase(newName))
			change.names[index], change.newNameByOldKey[oldKey] = newName, newName
		}
		return isListed
	}
	for oldKey, newName := range renamedByOldKey {
		if !claimEntry(oldKey, newName) {
			return optionChange{}, apperror.InvalidField(renamesField, "%s: new_name %q is repeated or is not listed", renamesField, newName)
		}
	}
	for _, oldName := range oldNames {
		if oldKey := text.FoldCase(oldName); !lo.HasKey(renamedByOldKey, oldKey) {
			claimEntry(oldKey, oldName)
		}
	}
	if len(oldNames) == 0 {
		// The variants of a product that had no colours or sizes become those of the first one.
		change.newNameByOldKey[""] = productrule.GetAxis(change.names)[0]
	}
	return change, nil
}

// indexRenames returns each rename's new name by the key of its old name.
func indexRenames(oldNames []string, renames []api.OptionRename, renamesField string) (map[string]string, error) {
	oldNameByKey := lo.KeyBy(oldNames, text.FoldCase)
	renamedByOldKey := map[string]string{}
	for _, rename := range renames {
		oldKey := text.FoldCase(rename.OldName)
		if !lo.HasKey(oldNameByKey, oldKey) || lo.HasKey(renamedByOldKey, oldKey) {
			return nil, apperror.InvalidField(renamesField, "%s: old_name %q is repeated or is not the product's", renamesField, rename.OldName)
		}
		renamedByOldKey[oldKey] = text.Normalize(rename.NewName)
	}
	return renamedByOldKey, nil
}
