package test

import (
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sizerun.app/server/internal/config"
	"sizerun.app/server/internal/jobs"
	"sizerun.app/server/test/apitest"
)

// These tests are not parallel, because a worker sends every message in the shared database.

var codePattern = regexp.MustCompile(`[A-Z2-7]{10}`)

// newMailShop returns a shop whose server sends mail to the returned SMTP server.
func newMailShop(t *testing.T, options ...func(*config.Config)) (*apitest.Shop, *apitest.SMTPServer) {
	t.Helper()
	smtp := apitest.NewSMTPServer(t)
	server := apitest.NewServer(t, append(options, func(settings *config.Config) {
		settings.SMTPURL, settings.MailFrom, settings.SupportEmail = smtp.URL, "sizerun@shop.example", "support@shop.example"
	})...)
	stopWorker, err := jobs.StartWorker(server.Config, apitest.DB, server.Redis)
	require.NoError(t, err)
	t.Cleanup(func() {
		waitUntil(t, func() bool { return countOutboxMessages(t) == 0 })
		stopWorker()
	})
	return server.NewShop("USD", "UTC"), smtp
}

func waitUntil(t *testing.T, isConditionMet func() bool) {
	t.Helper()
	assert.Eventually(t, isConditionMet, apitest.Timeout, 20*time.Millisecond)
}

func countOutboxMessages(t *testing.T) int64 {
	var messageCount int64
	assert.NoError(t, apitest.DB.Table("outbox_messages").Count(&messageCount).Error)
	return messageCount
}

func generateEmailAddress() string { return uuid.NewString() + "@shop.example" }

func TestEmailInviteSendsItsCodeOnlyByMail(t *testing.T) {
	shop, smtp := newMailShop(t)

	invite := inviteClerk(shop, shop.Client, generateEmailAddress())

	assert.Nil(t, invite.InviteCode)
	mail := smtp.ReadMail()
	assert.Contains(t, mail.Header.Get("To"), invite.LoginIdentifier)
	signUpWithCode(shop.Server, invite.LoginIdentifier, codePattern.FindString(mail.Body)).RequireStatus(http.StatusCreated)
}

func TestInviteMailUsesTheRequestedLanguage(t *testing.T) {
	shop, smtp := newMailShop(t)

	for _, language := range []string{"en", "zh", "vi"} {
		shop.Post("/staff/invite", apitest.JSON{
			"login_identifier": generateEmailAddress(), "role": "clerk", "store_ids": []uuid.UUID{shop.Store.ID}, "language": language,
		})
	}

	assert.ElementsMatch(t,
		[]string{"Join Juniper Apparel on Sizerun", "邀请你在 Sizerun 加入Juniper Apparel", "Tham gia Juniper Apparel trên Sizerun"},
		lo.Times(3, func(int) string { return smtp.ReadMail().Subject }))
}

func TestLineBreakInBusinessNameAddsNoMailHeader(t *testing.T) {
	shop, smtp := newMailShop(t)
	shop.Patch("/businesses/"+shop.Business.ID.String(), apitest.JSON{"name": "Lee\r\nBcc: x@shop.example"})

	inviteClerk(shop, shop.Client, generateEmailAddress())

	assert.Equal(t, "Join Lee Bcc: x@shop.example on Sizerun", smtp.ReadMail().Subject)
}

func TestResetCodeGoesToAPhoneUsersRecoveryAddress(t *testing.T) {
	shop, smtp := newMailShop(t)
	clerk, recoveryEmail := addClerk(shop), generateEmailAddress()
	clerk.Send(http.MethodPut, "/me/recovery-email", apitest.JSON{"password": apitest.Password, "recovery_email": recoveryEmail})

	shop.Server.NewClient("").Post("/auth/reset-code", apitest.JSON{"login_identifier": clerk.User.LoginIdentifier})

	mail := smtp.ReadMail()
	assert.Contains(t, mail.Header.Get("To"), recoveryEmail)
	resetPassword(shop.Server, clerk.User.LoginIdentifier, codePattern.FindString(mail.Body)).RequireStatus(http.StatusOK)
}

func TestFeedbackIsMailedToSupport(t *testing.T) {
	shop, smtp := newMailShop(t)

	shop.Post("/feedback", apitest.JSON{"text": "打印很好用 <b>"}).RequireStatus(http.StatusCreated)

	mail := smtp.ReadMail()
	assert.Contains(t, mail.Header.Get("To"), "support@shop.example")
	assert.Contains(t, mail.Header.Get("Reply-To"), shop.Owner.LoginIdentifier)
	assert.Contains(t, mail.Body, "打印很好用 <b>")
}

func TestMailIsSentAfterAnSMTPOutage(t *testing.T) {
	shop, smtp := newMailShop(t)
	smtp.RecipientReplyCode.Store(451)
	invite := inviteClerk(shop, shop.Client, generateEmailAddress())
	waitUntil(t, func() bool { return smtp.RecipientCount.Load() > 0 })

	smtp.RecipientReplyCode.Store(250)

	assert.Contains(t, smtp.ReadMail().Header.Get("To"), invite.LoginIdentifier)
}

func TestMailIsSentAfterARedisOutage(t *testing.T) {
	redis := apitest.NewProxy(t, apitest.RedisURL)
	shop, smtp := newMailShop(t, withRedisURL(redis.URL))
	redis.SetDown(true)
	invite := inviteClerk(shop, shop.Client, generateEmailAddress())
	require.EqualValues(t, 1, countOutboxMessages(t))

	redis.SetDown(false)

	assert.Contains(t, smtp.ReadMail().Header.Get("To"), invite.LoginIdentifier)
}

func TestPermanentlyRefusedMailIsNotRetried(t *testing.T) {
	shop, smtp := newMailShop(t)
	smtp.RecipientReplyCode.Store(550)

	inviteClerk(shop, shop.Client, generateEmailAddress())

	waitUntil(t, func() bool { return countOutboxMessages(t) == 0 })
	assert.EqualValues(t, 1, smtp.RecipientCount.Load())
}
