<!doctype html>
<html lang="sq">
{{template "header" "Fshirja e llogarisë"}}
<main>
  <section>
    <h2>Si bëhet</h2>
    <ol>
      <li>Hapeni aplikacionin Vizita dhe kyçuni. Nëse e keni harruar fjalëkalimin, kyçuni me kod në email.</li>
      <li>Shkoni te Llogaria, pastaj te Cilësimet.</li>
      <li>Zgjidhni “Fshije llogarinë” dhe konfirmoni.</li>
    </ol>
    <p>Fshirja kryhet menjëherë dhe nuk kthehet mbrapsht. Për ta mbajtur një kopje, së pari zgjidhni “Eksporto të dhënat”.</p>
    <p>Nëse nuk e keni më aplikacionin, shkruani nga emaili i llogarisë suaj te: {{.}}</p>
  </section>
  <section>
    <h2>Çfarë ndodh</h2>
    <ul>
      <li>Emaili, emri, fjalëkalimi, numri i telefonit, arsyet dhe shënimet tuaja fshihen, dhe çkyçeni nga të gjitha pajisjet.</li>
      <li>Terminet e ardhshme dhe kërkesat e hapura anulohen, dhe mjeku ose klinika njoftohet.</li>
      <li>Profilet tuaja profesionale dhe të klinikës hiqen nga kërkimi, dhe emri, telefoni, adresa, fotoja e tekstet e tyre fshihen. Terminet e tyre të ardhshme anulohen dhe pacientët njoftohen. Klinika që ka edhe një menaxher tjetër mbetet e publikuar.</li>
    </ul>
  </section>
  <section>
    <h2>Çfarë mbetet</h2>
    <p>Kalendari i mjekut e ruan orën dhe shërbimin e termineve tuaja, pa asgjë që ju identifikon. Pacientët e një profili të fshirë i shohin ende te terminet e tyre specialitetin, qytetin, shërbimin dhe emrin e klinikës. Lexoni <a href="privacy?language=sq">njoftimin për privatësinë</a>.</p>
  </section>
</main>
</body>
</html>
