package test

import (
	"encoding/json"
	"maps"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/api"
	"sizerun.app/server/test/apitest"
)

// The access table states who may call each route, independently of the contract's x-access. Each
// access_<domain>_test.go file adds the routes and records of one domain.

// accessRule is what a caller needs: a level, and for a member also every listed permission.
type accessRule struct {
	level       accessLevel
	permissions []api.Permission
}

type accessLevel int

const (
	levelPublic accessLevel = iota
	levelUser
	levelMember
	levelOwner
)

var (
	anyone    = accessRule{level: levelPublic}
	anyUser   = accessRule{level: levelUser}
	anyMember = accessRule{level: levelMember}
	onlyOwner = accessRule{level: levelOwner}
)

func memberWith(permissions ...api.Permission) accessRule {
	return accessRule{level: levelMember, permissions: permissions}
}

// dataScope tells whether a request needs access to the store {store}, which holds every record.
type dataScope bool

const (
	inStore    dataScope = true
	inBusiness dataScope = false
)

// requestTemplate is a valid request whose {placeholders} a recordSet fills in.
type requestTemplate struct {
	// line is the method and URL, such as "GET /orders/{order}".
	line string
	body string
	// file, if set, is uploaded beside the multipart fields that body gives as a JSON object.
	file     []byte
	fileName string
}

type routeCase struct {
	rule    accessRule
	scope   dataScope
	request requestTemplate
}

var (
	routeCases []routeCase
	// recordTemplates create the record of a placeholder. The first response gives its ID.
	recordTemplates = map[string][]requestTemplate{}

	placeholderPattern = regexp.MustCompile(`\{[a-z_.]+\}`)
)

// addRoute adds a request that succeeds for a caller who satisfies rule.
func addRoute(rule accessRule, scope dataScope, line, body string) {
	routeCases = append(routeCases, routeCase{rule, scope, requestTemplate{line: line, body: body}})
}

// addRecord defines the placeholders {name} and {name.line}: its first line, or its first variant.
// Calling it again adds a request that follows the creation.
func addRecord(name, line, body string) {
	recordTemplates[name] = append(recordTemplates[name], requestTemplate{line: line, body: body})
}

// getRoute returns the route as the contract names it, such as "GET /orders/{id}".
func (r requestTemplate) getRoute() string {
	route, _, _ := strings.Cut(r.line, "?")
	return placeholderPattern.ReplaceAllString(route, "{id}")
}

// getIDPlaceholders returns the placeholders that identify something of the business.
func (r requestTemplate) getIDPlaceholders() []string {
	return lo.Without(lo.Uniq(placeholderPattern.FindAllString(r.line+r.body, -1)), "{new}", "{name}")
}

func (r requestTemplate) send(client *apitest.Client, resolve func(placeholder string) string) *apitest.Response {
	method, url, _ := strings.Cut(placeholderPattern.ReplaceAllStringFunc(r.line, resolve), " ")
	body := []byte(placeholderPattern.ReplaceAllStringFunc(r.body, resolve))
	if r.file == nil {
		return client.SendBytes(method, url, "application/json", body)
	}
	var fields map[string]string
	require.NoError(client.T, json.Unmarshal(body, &fields))
	return client.Upload(url, r.fileName, r.file, fields)
}

// accessShop is a shop with the values of the placeholders that last for a whole test.
type accessShop struct {
	*apitest.Shop
	fixedValues map[string]string
}

func newAccessShop(t *testing.T) accessShop {
	t.Helper()
	shop := apitest.NewShop(t)
	return accessShop{Shop: shop, fixedValues: map[string]string{
		"{business}":     shop.Business.ID.String(),
		"{store}":        shop.Store.ID.String(),
		"{second_store}": createStore(shop, "Stall B").ID.String(),
		"{member}":       addClerk(shop).Member.ID.String(),
	}}
}

// addStoreMember adds a member of {store} and {second_store}.
func (s accessShop) addStoreMember(role api.Role, permissions []api.Permission) staffMember {
	return addMember(s.Shop, role, permissions, s.Store.ID, uuid.MustParse(s.fixedValues["{second_store}"]))
}

// recordSet creates records on first use, so that each route gets them in their initial state.
// {new} is a new UUID each time, and {name} is a text that is unique to the set.
type recordSet struct {
	shop   accessShop
	values map[string]string
}

func (s accessShop) newRecordSet() recordSet {
	return recordSet{shop: s, values: lo.Assign(s.fixedValues, map[string]string{"{name}": lo.RandomString(12, lo.LowerCaseLettersCharset)})}
}

func (r recordSet) resolve(placeholder string) string {
	if placeholder == "{new}" {
		return uuid.NewString()
	}
	if !lo.HasKey(r.values, placeholder) {
		r.createRecord(strings.TrimSuffix(strings.Trim(placeholder, "{}"), ".line"))
	}
	return r.values[placeholder]
}

func (r recordSet) createEveryRecord() {
	for _, name := range slices.Sorted(maps.Keys(recordTemplates)) {
		r.resolve("{" + name + "}")
	}
}

func (r recordSet) createRecord(name string) {
	type identified struct{ ID string }
	type record struct {
		ID              string
		Lines, Variants []identified
	}
	require.Contains(r.shop.T, recordTemplates, name)
	created := apitest.Decode[record](recordTemplates[name][0].send(r.shop.Client, r.resolve))
	r.values["{"+name+"}"] = created.ID
	r.values["{"+name+".line}"] = lo.FirstOrEmpty(slices.Concat(created.Lines, created.Variants)).ID
	for _, template := range recordTemplates[name][1:] {
		apitest.Decode[any](template.send(r.shop.Client, r.resolve))
	}
}
