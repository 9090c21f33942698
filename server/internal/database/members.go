package database

// UserNameSQL is the name by which a row of `users` is shown. A name is optional at sign-up.
const UserNameSQL = "coalesce(nullif(users.name, ''), users.login_identifier)"

// SelectMemberName returns the select expression for the name of the member in memberIDColumn,
// which is NULL when that column is. Both arguments are constant SQL.
func SelectMemberName(memberIDColumn, alias string) string {
	return "(SELECT " + UserNameSQL + " FROM members JOIN users ON users.id = members.user_id WHERE members.id = " +
		memberIDColumn + ") AS " + alias
}
