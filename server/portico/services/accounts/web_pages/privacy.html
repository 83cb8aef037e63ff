<h1>Privacy</h1>
<p>
  $center_name runs the Portico app for its members, and holds the data
  described here in its own database. The app has no advertising and no usage
  tracking, and does not read your location or contacts.
</p>
<section>
  <h2>What is stored</h2>
  <dl>
    <dt>Your account</dt>
    <dd>
      Your name, company, phone number, present and earlier e-mail addresses and
      settings, and when you joined, last signed in and accepted the community
      rules. Your title, bio, skills and photo, if you add them.
    </dd>
    <dt>Billing</dt>
    <dd>
      Your company's billing details, office, phone greeting and reception's
      notes on it. Plans, the services that you use, invoices, credit notes,
      payments, deposits and refunds.
    </dd>
    <dt>Rooms and guests</dt>
    <dd>
      Your bookings with their titles, and your guests' names and arrival times.
    </dd>
    <dt>Calls and mail</dt>
    <dd>
      Callers' names, numbers and messages, and your replies. Your mail's
      senders, photos, scans, forwarding addresses and tracking numbers. Your
      instructions for both, and whether you have read each item.
    </dd>
    <dt>Chats and help</dt>
    <dd>
      Your chat messages and whether they were read, whom you block and what you
      report. Your help requests with their photos, and which announcements you
      dismissed.
    </dd>
    <dt>What staff do</dt>
    <dd>
      An activity log of who changed which record and when, with the old and new
      values. It holds no text of calls, mail, chats or help requests.
    </dd>
    <dt>Signing in</dt>
    <dd>
      A session and a notification address for each phone, and each request for
      a code, with the e-mail address that was typed. The server's log shows the
      IP address and path of each request.
    </dd>
    <dt>On your phone</dt>
    <dd>
      A copy of your data for offline use, and your unsent messages. Signing out
      erases them.
    </dd>
  </dl>
</section>
<section>
  <h2>Who sees it</h2>
  <dl>
    <dt>Other members</dt>
    <dd>
      Your name, company, title, bio, skills and photo, and whether you are new
      here. If you turn off “Listed in directory”, only staff and those who
      already have a chat with you see your profile. Staff are always listed.
    </dd>
    <dt>Your company</dt>
    <dd>
      Colleagues see the use of shared allowances, and who the billing contacts
      are. Those contacts see the invoices and what each person used, also of
      people who are not listed. The company's billing e-mail gets a copy of
      each billing e-mail.
    </dd>
    <dt>Staff</dt>
    <dd>
      Your account, bookings, guests, calls, mail and help requests and, with
      billing rights, invoices and payments. The app shows them another person's
      chat message only if it is reported.
    </dd>
    <dt>Whoever runs the server</dt>
    <dd>
      The database and its backups. Chats and scans are not end-to-end
      encrypted.
    </dd>
  </dl>
</section>
<section>
  <h2>What is sent to others</h2>
  <dl>
    <dt>The center's e-mail provider</dt>
    <dd>
      Your address and each e-mail to you: sign-in codes, invoices, and notices
      such as phone messages.
    </dd>
    <dt>Expo, and Apple or Google</dt>
    <dd>
      If you allow notifications, they get your phone's notification address and
      each notification's title and text. That can be the name of a caller,
      guest or member, an amount or the start of a message.
    </dd>
    $google_entry $card_entry
    <dt>Sentry</dt>
    <dd>
      If the center has turned on crash reports, Sentry gets the error, the
      app's version, your phone's model and system, and a random installation
      number. Your account is not attached to a report.
    </dd>
  </dl>
</section>
<section>
  <h2>How long it is kept</h2>
  <dl>
    <dt>Until you delete your account</dt>
    <dd>
      Your profile, calls, mail, guests, chats and help requests. Leaving the
      center does not erase them by itself.
    </dd>
    <dt>With no time limit</dt>
    <dd>
      Billing records, the times of bookings, reported messages and the activity
      log.
    </dd>
    <dt>For a short time</dt>
    <dd>
      <ul>
        <li>A session: $session_lifetime, or until you sign out.</li>
        <li>
          The text of a chat message that you deleted: $deleted_text_retention,
          so that it can still be reported.
        </li>
        <li>A request for a sign-in code: $code_retention.</li>
        <li>
          A copy of what you saved, so that a retry does not save it twice:
          $response_retention.
        </li>
        <li>
          A request that you withdrew for waiting mail:
          $withdrawn_request_retention.
        </li>
        <li>
          A notification or e-mail: until it is delivered or delivery is given
          up.
        </li>
      </ul>
      Expired data is erased every hour.
    </dd>
    <dt>As the center decides</dt>
    <dd>Backups, server logs and files that staff export.</dd>
  </dl>
</section>
<section>
  <h2>Your choices</h2>
  <p>
    In your Profile you can edit your details, leave the directory, turn off
    notifications and <a href="$deletion_url">delete your account</a>. For a
    copy of your data or a correction, contact the center.
  </p>
</section>
