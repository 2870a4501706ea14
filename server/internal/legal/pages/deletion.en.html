<!doctype html>
<html lang="en">
{{template "header" "Delete your account"}}
<main>
  <section>
    <h2>How</h2>
    <ol>
      <li>Open Vizita and sign in. If you forgot your password, sign in with an email code.</li>
      <li>Go to Account, then Settings.</li>
      <li>Choose “Delete account” and confirm.</li>
    </ol>
    <p>It takes effect at once and cannot be undone. To keep a copy, choose “Export my data” first.</p>
    <p>If you no longer have the app, write from your account's email to: {{.}}</p>
  </section>
  <section>
    <h2>What happens</h2>
    <ul>
      <li>Your email, name, password, phone number, reasons and notes are erased, and you are signed out everywhere.</li>
      <li>Your future appointments and open requests are cancelled, and the doctor or clinic is told.</li>
      <li>Your professional and clinic profiles are hidden, and their name, phone, address, photo and texts are erased. Their future appointments are cancelled, and the patients are told. A clinic with another manager stays published.</li>
    </ul>
  </section>
  <section>
    <h2>What stays</h2>
    <p>A doctor's calendar keeps the time and service of your appointments, without anything that names you. Patients of a deleted profile still see the specialty, the city, the service and the name of a clinic on their own appointments. Read the <a href="privacy?language=en">privacy notice</a>.</p>
  </section>
</main>
</body>
</html>
