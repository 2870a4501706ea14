<!doctype html>
<html lang="en">
{{template "header" "Privacy notice"}}
<main>
  <section>
    <h2>In short</h2>
    <p>You can search, call and get directions without an account. We keep only what your appointments need. Vizita has no advertising or trackers, and we do not sell your data.</p>
    <p>Responsible for your data: {{.}}</p>
  </section>
  <section>
    <h2>What we keep, and why</h2>
    <ul>
      <li><strong>Your account:</strong> email, name, language, reminder setting and a hash of your password, to sign you in and write to you about appointments.</li>
      <li><strong>Your appointments:</strong> the doctor or clinic, time, service, phone number, who attends, and any reason or note you write. These can reveal something about your health. You give them by choice, and we use them only to arrange the appointment.</li>
      <li><strong>Professional and clinic profiles:</strong> the details that you publish, and a licence number that only the profile's managers and our administrator see.</li>
      <li><strong>Reports</strong> that you send about a listing.</li>
    </ul>
    <p>We do not store or log what you search for or where you are. “Near me” sends your position, rounded to about 100 metres, for that search only. Your network address is used briefly to limit abuse.</p>
  </section>
  <section>
    <h2>Who sees it</h2>
    <p>The doctor you choose sees your name and the appointment's details, and so do the managers of the clinic named when you confirm. They do not see your email or your appointments elsewhere. Our emails pass through a mail provider and never contain your reason or notes.</p>
  </section>
  <section>
    <h2>How long</h2>
    <ul>
      <li>Your account and appointments: until you delete the account.</li>
      <li>Sign-in codes expire after 10 minutes, and sessions after 90 days without use. Both are then removed.</li>
      <li>Records of sent emails: 7 days. Notifications: 180 days.</li>
      <li>Recent searches and opened profiles stay on your phone until you sign out or choose “Clear history”.</li>
    </ul>
  </section>
  <section>
    <h2>Your rights</h2>
    <p>In Settings you can correct your name, export your data and <a href="account-deletion?language=en">delete your account</a>. To object to a use of your data or withdraw your consent, write to the contact above. You can also complain to Kosovo's Information and Privacy Agency.</p>
  </section>
</main>
</body>
</html>
