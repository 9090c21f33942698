package account

import (
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/money"
)

// lastSyncedResolution limits the writes to members.last_synced_at to one a minute for each member.
const lastSyncedResolution = time.Minute

// actorRow is a session joined to its active membership, once for each store of the business.
type actorRow struct {
	UserID     uuid.UUID
	UserName   string
	MemberID   uuid.UUID
	BusinessID uuid.UUID
	model.Access
	LastSyncedAt         time.Time
	Currency             string
	CurrencyDecimalCount int
	StoreID              uuid.UUID
	StoreName            string
	OrderPrefix          string
	Timezone             string
	AllowNegativeStock   bool
	StoreActive          bool
}

// Authenticate verifies token and reads the user's current access, in one statement.
func Authenticate(db *gorm.DB, signer TokenSigner, token string, now time.Time) (authz.Actor, error) {
	sessionID, err := signer.parseSessionID(token, now)
	if err != nil {
		return authz.Actor{}, err
	}
	var rows []actorRow
	err = db.Raw(`
		SELECT sessions.user_id, `+database.UserNameSQL+` AS user_name,
			members.id AS member_id, members.business_id, role, store_ids, permissions,
			last_synced_at, currency, currency_decimal_count, stores.id AS store_id, stores.name AS store_name,
			order_prefix, timezone, allow_negative_stock, stores.active AS store_active
		FROM sessions
		JOIN users ON users.id = sessions.user_id
		LEFT JOIN members ON members.user_id = sessions.user_id AND members.active
		LEFT JOIN businesses ON businesses.id = members.business_id
		LEFT JOIN stores ON stores.business_id = members.business_id
		WHERE sessions.id = ? ORDER BY stores.id`, sessionID).Find(&rows).Error
	if err != nil {
		return authz.Actor{}, fmt.Errorf("load session: %w", err)
	}
	if len(rows) == 0 {
		return authz.Actor{}, newUnauthenticatedError()
	}
	actor := authz.Actor{UserID: rows[0].UserID, UserName: rows[0].UserName, SessionID: sessionID, RequestTime: now}
	if rows[0].MemberID == uuid.Nil {
		return actor, nil
	}
	if now.Sub(rows[0].LastSyncedAt) >= lastSyncedResolution {
		if err := db.Exec("UPDATE members SET last_synced_at = ? WHERE id = ?", now, rows[0].MemberID).Error; err != nil {
			return authz.Actor{}, fmt.Errorf("record last sync: %w", err)
		}
	}
	return withMembership(actor, rows)
}

func withMembership(actor authz.Actor, rows []actorRow) (authz.Actor, error) {
	for _, row := range rows {
		location, err := loadLocation(row.Timezone)
		if err != nil {
			return authz.Actor{}, err
		}
		actor.BusinessStores = append(actor.BusinessStores, authz.Store{
			ID: row.StoreID, Name: row.StoreName, OrderPrefix: row.OrderPrefix, Location: location,
			AllowNegativeStock: row.AllowNegativeStock, Active: row.StoreActive,
		})
	}
	member := rows[0]
	actor.MemberID, actor.BusinessID, actor.Role = member.MemberID, member.BusinessID, member.Role
	actor.Currency = money.Currency{Code: member.Currency, DecimalCount: member.CurrencyDecimalCount}
	actor.Permissions = getEffectivePermissions(member.Access)
	actor.StoreIDs = member.StoreIDs
	if actor.IsOwner() {
		actor.StoreIDs = lo.Map(rows, func(row actorRow, _ int) uuid.UUID { return row.StoreID })
	}
	return actor, nil
}

// locationCache spares each request from reading and parsing zone files.
var locationCache sync.Map

func loadLocation(timezone string) (*time.Location, error) {
	if cached, isCached := locationCache.Load(timezone); isCached {
		return cached.(*time.Location), nil
	}
	location, err := time.LoadLocation(timezone)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", timezone, err)
	}
	locationCache.Store(timezone, location)
	return location, nil
}
