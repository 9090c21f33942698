package importer

import (
	"cmp"
	"slices"
	"strings"

	"github.com/samber/lo"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/spreadsheet"
	"sizerun.app/server/internal/text"
)

// The lengths, in characters, that the contract allows when a customer is edited.
const (
	maxCustomerNameLength = 100
	maxPhoneLength        = 40
	maxNoteLength         = 1000
)

// contact is a name and phone number in the form in which they are compared. The number has no
// leading zeros, because spreadsheet programs drop them.
type contact struct{ name, phone string }

func newContact(name, phone string) contact {
	return contact{name: text.FoldCase(name), phone: strings.TrimLeft(text.ExtractDigits(phone), "0")}
}

type customerRow struct {
	spreadsheet.Row
	name, phone string
	contact     contact
	// stored is the customer that the row updates, or nil.
	stored *model.Customer
}

func readCustomerRows(t *table) []customerRow {
	listedContacts := map[contact]bool{}
	return lo.FilterMap(t.rows, func(row spreadsheet.Row, _ int) (customerRow, bool) {
		name, phone := t.getCell(row, api.ImportFieldName).readText(maxCustomerNameLength), readPhone(t.getCell(row, api.ImportFieldPhone))
		listed := customerRow{Row: row, name: name, phone: phone, contact: newContact(name, phone)}
		switch {
		case name == "":
			t.rowErrors.skipRow(row.Number, api.RowErrorCodeMissingName, cmp.Or(row.Cells...))
		case listedContacts[listed.contact]:
			t.rowErrors.skipRow(row.Number, api.RowErrorCodeDuplicateCustomer, name)
		default:
			listedContacts[listed.contact] = true
			return listed, true
		}
		return listed, false
	})
}

func readPhone(c cell) string {
	if spreadsheet.IsScientificNotation(c.text) {
		c.addError(api.RowErrorCodeScientificNotation, "")
		return ""
	}
	return c.withText(c.readCode()).readText(maxPhoneLength)
}

// matchCustomers gives each stored customer to at most one row: by name and phone number, then by
// the number alone, then by name where the numbers do not contradict it.
func matchCustomers(t *table, rows []customerRow, customers []model.Customer) {
	contacts := lo.Map(customers, func(customer model.Customer, _ int) contact {
		return newContact(customer.Name, lo.FromPtr(customer.Phone))
	})
	indexesByName := lo.GroupBy(lo.Range(len(contacts)), func(index int) string { return contacts[index].name })
	indexesByPhone := lo.GroupBy(lo.Range(len(contacts)), func(index int) string { return contacts[index].phone })
	delete(indexesByPhone, "")
	isMatched := make([]bool, len(customers))

	matchRows := func(listCandidates func(listed contact) []int, isSamePerson func(listed, stored contact) bool) {
		for rowIndex, row := range rows {
			candidates := listCandidates(row.contact)
			position := slices.IndexFunc(candidates, func(index int) bool { return !isMatched[index] && isSamePerson(row.contact, contacts[index]) })
			if row.stored == nil && position >= 0 {
				rows[rowIndex].stored, isMatched[candidates[position]] = &customers[candidates[position]], true
			}
		}
	}
	listByName := func(listed contact) []int { return indexesByName[listed.name] }
	listByPhone := func(listed contact) []int { return indexesByPhone[listed.phone] }
	matchRows(listByName, func(listed, stored contact) bool { return listed == stored })
	matchRows(listByPhone, func(_, _ contact) bool { return true })
	// One number may be absent, or lack the country code.
	matchRows(listByName, func(listed, stored contact) bool {
		return strings.HasSuffix(listed.phone, stored.phone) || strings.HasSuffix(stored.phone, listed.phone)
	})

	for _, row := range rows {
		nameCell := t.getCell(row.Row, api.ImportFieldName)
		if row.stored == nil && len(indexesByName[row.contact.name]) > 0 {
			nameCell.addError(api.RowErrorCodeSameName, "")
		} else if row.stored != nil && text.FoldCase(row.stored.Name) != row.contact.name {
			nameCell.addError(api.RowErrorCodeTextDiffers, row.stored.Name)
		}
	}
}
