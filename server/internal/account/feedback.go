package account

import (
	"fmt"

	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/mail"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/text"
)

// CreateFeedback stores feedback and, if mail and supportEmail are configured, mails it.
func CreateFeedback(
	db *gorm.DB, outbox mail.Outbox, supportEmail string, actor authz.Actor, request api.CreateFeedbackRequest,
) (api.Feedback, error) {
	user, err := getOwnUser(db, actor)
	if err != nil {
		return api.Feedback{}, err
	}
	feedback := model.Feedback{ID: database.NewID(), UserID: user.ID, Text: text.Normalize(request.Text), CreatedAt: actor.RequestTime}
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&feedback).Error; err != nil {
			return fmt.Errorf("create feedback: %w", err)
		}
		if !outbox.IsEnabled() || supportEmail == "" {
			return nil
		}
		return outbox.Add(tx, mail.Message{
			To: supportEmail, ReplyTo: getEmailAddress(user), Subject: "Sizerun feedback from " + actor.UserName,
			Body: fmt.Sprintf("%s\n\nAccount: %s\nFeedback ID: %s\n", feedback.Text, user.LoginIdentifier, feedback.ID),
		})
	})
	return api.Feedback{ID: feedback.ID, UserID: feedback.UserID, Text: feedback.Text, CreatedAt: feedback.CreatedAt}, err
}
