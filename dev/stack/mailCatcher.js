const { once } = require('node:events');
const { simpleParser } = require('mailparser');
const { SMTPServer } = require('smtp-server');

/** Starts an SMTP server that delivers nothing and calls `onMail({to, replyTo, subject, text})`. */
async function startMailCatcher(onMail) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, done) {
      simpleParser(stream).then(({ replyTo, subject, text }) => {
        onMail({ to: session.envelope.rcptTo[0].address, replyTo: replyTo?.text, subject, text });
        done();
      }, done);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

module.exports = { startMailCatcher };
