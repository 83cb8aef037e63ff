<h1>Delete your account</h1>
<p>
  You can delete your Portico account at $center_name at any time. This can't be
  undone. Collect any waiting mail first.
</p>
<section>
  <h2>In the app</h2>
  <ol>
    <li>On <b>Home</b>, tap your photo or initials.</li>
    <li>Tap <b>Delete account</b>, at the end of the page.</li>
    <li>Tap <b>Delete my account</b>, then <b>Delete for good</b>.</li>
  </ol>
  <p class="muted">
    Your data is erased at once, and you are signed out on every phone.
  </p>
</section>
<section>
  <h2>Without the app</h2>
  <p>
    If you no longer have the app or can't sign in, ask the center to delete
    your account. Write from the address that you signed in with, or ask at
    reception.
  </p>
  $request_button
</section>
<section>
  <h2>What is deleted</h2>
  <ul>
    <li>Your name, e-mail addresses, phone number, profile and photo.</li>
    <li>Your phone messages, mail notices, scans and instructions.</li>
    <li>Your chats, for both sides, and your blocks.</li>
    <li>Your help requests and guests.</li>
    <li>The titles of your bookings. Upcoming ones are cancelled.</li>
  </ul>
</section>
<section>
  <h2>What is kept</h2>
  <p>Portico sets no time limit on these:</p>
  <ul>
    <li>
      Invoices and credit notes as they were issued, with the names and
      addresses on them, and payments, deposits and refunds. What is due stays
      due.
    </li>
    <li>
      Your company's details, with its name, which may be yours. If you are its
      last billing contact and anything is left to settle, your address becomes
      its billing e-mail, unless it has one.
    </li>
    <li>
      Your plans, the amounts that you used, the times of your bookings and the
      staff's activity log, all under “Former member”.
    </li>
    <li>The text of chat messages that were reported.</li>
    <li>
      If you were staff, what you wrote for other members, such as phone
      messages and replies.
    </li>
  </ul>
  <p>
    If mail is still waiting, reception is e-mailed your name and a list of it.
    Backups and exported files hold your data until the center deletes them.
  </p>
</section>
<section>
  <h2>Your plan</h2>
  <p>
    If you are the last in your company, your plan ends with this month, and
    unbilled extras go on a last invoice, by e-mail. Otherwise your company pays
    for it until reception ends it.
  </p>
</section>
