<!doctype html>
<html lang="sq">
{{template "header" "Njoftimi për privatësinë"}}
<main>
  <section>
    <h2>Shkurt</h2>
    <p>Mund të kërkoni, të telefononi dhe të merrni udhëzime pa llogari. Ruajmë vetëm atë që nevojitet për terminet tuaja. Vizita nuk ka reklama as gjurmues, dhe nuk i shesim të dhënat tuaja.</p>
    <p>Përgjegjës për të dhënat tuaja: {{.}}</p>
  </section>
  <section>
    <h2>Çfarë ruajmë dhe pse</h2>
    <ul>
      <li><strong>Llogaria juaj:</strong> emaili, emri, gjuha, cilësimi i përkujtuesve dhe një hash i fjalëkalimit, që të kyçeni dhe t’ju shkruajmë për terminet.</li>
      <li><strong>Terminet tuaja:</strong> mjeku ose klinika, ora, shërbimi, numri i telefonit, kush paraqitet, dhe arsyeja ose shënimi që shkruani. Këto mund të tregojnë diçka për shëndetin tuaj. I jepni me dëshirë dhe i përdorim vetëm për caktimin e terminit.</li>
      <li><strong>Profilet e profesionistëve dhe të klinikave:</strong> të dhënat që publikoni, dhe numri i licencës, të cilin e shohin vetëm menaxhuesit e profilit dhe administratori ynë.</li>
      <li><strong>Raportimet</strong> që dërgoni për një profil.</li>
    </ul>
    <p>Nuk ruajmë as regjistrojmë çfarë kërkoni apo ku gjendeni. “Afër meje” e dërgon vendndodhjen tuaj, të rrumbullakuar në rreth 100 metra, vetëm për atë kërkim. Adresa juaj e rrjetit përdoret për pak kohë për të kufizuar keqpërdorimin.</p>
  </section>
  <section>
    <h2>Kush i sheh</h2>
    <p>Mjeku që zgjidhni e sheh emrin tuaj dhe të dhënat e terminit, ashtu si edhe menaxherët e klinikës që shënohet kur e konfirmoni. Ata nuk e shohin emailin tuaj, as terminet tuaja diku tjetër. Emailet tona kalojnë përmes një ofruesi të postës dhe nuk e përmbajnë kurrë arsyen apo shënimet tuaja.</p>
  </section>
  <section>
    <h2>Sa gjatë</h2>
    <ul>
      <li>Llogaria dhe terminet: derisa ta fshini llogarinë.</li>
      <li>Kodet e kyçjes skadojnë pas 10 minutash, kurse sesionet pas 90 ditësh pa përdorim. Pastaj fshihen.</li>
      <li>Evidenca e emaileve të dërguara: 7 ditë. Njoftimet: 180 ditë.</li>
      <li>Kërkimet e fundit dhe profilet e hapura mbeten në telefonin tuaj derisa të çkyçeni ose të zgjidhni “Pastro historikun”.</li>
    </ul>
  </section>
  <section>
    <h2>Të drejtat tuaja</h2>
    <p>Te Cilësimet mund ta korrigjoni emrin, t’i eksportoni të dhënat dhe <a href="account-deletion?language=sq">ta fshini llogarinë</a>. Për ta kundërshtuar përdorimin e të dhënave ose për ta tërhequr pëlqimin, shkruani te kontakti më lart. Mund të ankoheni edhe në Agjencinë për Informim dhe Privatësi të Kosovës.</p>
  </section>
</main>
</body>
</html>
