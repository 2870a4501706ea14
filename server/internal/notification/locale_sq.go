package notification

var albanian = locale{
	Patient: map[Type]wording{
		BookingConfirmed: {
			Subject:  "Termini juaj u konfirmua",
			Intro:    "Ora është rezervuar për ju. Hapeni bashkëngjitjen për ta shtuar në kalendar.",
			NextStep: "Mund ta ndryshoni ose ta anuloni në aplikacionin Vizita deri 2 orë para fillimit.",
		},
		BookingMoved: {
			Subject:  "Termini juaj ka orë të re",
			Intro:    "Ora e mëparshme nuk vlen më. Hapeni bashkëngjitjen për ta përditësuar kalendarin.",
			NextStep: "Nëse ora e re nuk ju përshtatet, ndryshojeni në aplikacionin Vizita ose telefononi ordinancën.",
		},
		BookingCancelled: {
			Subject:  "Termini juaj u anulua",
			Intro:    "Termini nuk do të mbahet. Hapeni bashkëngjitjen për ta hequr nga kalendari.",
			NextStep: "Hapeni aplikacionin Vizita për t’i parë detajet dhe për të rezervuar një termin tjetër.",
		},
		BookingReminder: {
			Subject:  "Përkujtues për terminin tuaj",
			Intro:    "Keni termin brenda 24 orëve të ardhshme. Ju lutemi ejani disa minuta më herët.",
			NextStep: "Nuk mund të vini? Anulojeni në aplikacionin Vizita deri 2 orë përpara, që ora t’i lirohet dikujt tjetër.",
		},
		EarlierSlot: {
			Subject:  "U lirua një termin më i hershëm",
			Intro:    "Kërkuat t’ju njoftojmë kur lirohet një orë më e hershme. E merr ai që e rezervon i pari.",
			NextStep: "Hapeni aplikacionin Vizita për ta zhvendosur terminin me një prekje. Deri atëherë, e mbani orën e tanishme.",
		},
		RequestAccepted: {
			Subject:  "Kërkesa juaj u pranua",
			Intro:    "Ordinanca ju ka caktuar një orë. Hapeni bashkëngjitjen për ta shtuar në kalendar.",
			NextStep: "Nëse ora nuk ju përshtatet, anulojeni në aplikacionin Vizita deri 2 orë para fillimit.",
		},
		RequestDeclined: {
			Subject:  "Kërkesa juaj nuk u pranua",
			Intro:    "Ordinanca nuk mund t’ju ofrojë termin në datat që keni kërkuar.",
			NextStep: "Hapeni aplikacionin Vizita për t’i parë detajet, për të kërkuar data të tjera ose një mjek tjetër.",
		},
		RequestCancelled: {
			Subject:  "Kërkesa juaj për termin u anulua",
			Intro:    "Termini që keni kërkuar nuk do të mbahet.",
			NextStep: "Hapeni aplikacionin Vizita për t’i parë detajet dhe për të kërkuar një termin tjetër.",
		},
		RequestExpired: {
			Subject:  "Kërkesa juaj ka skaduar",
			Intro:    "Ordinanca nuk u përgjigj brenda 7 ditëve, prandaj kërkesa juaj u mbyll.",
			NextStep: "Mund ta telefononi ordinancën ose të dërgoni kërkesë të re në aplikacionin Vizita.",
		},
		AddressChanged: {
			Subject:  "Termini juaj ka adresë të re",
			Intro:    "Ordinanca e ka ndryshuar adresën. Ora e terminit tuaj mbetet e njëjtë.",
			NextStep: "Hapeni aplikacionin Vizita për udhëzimet e rrugës.",
		},
		RequestReminder: {
			Subject:  "Përkujtues për terminin tuaj",
			Intro:    "Keni termin brenda 24 orëve të ardhshme. Ju lutemi ejani disa minuta më herët.",
			NextStep: "Nuk mund të vini? Anulojeni në aplikacionin Vizita deri 2 orë përpara, që ora t’i lirohet dikujt tjetër.",
		},
	},
	Staff: map[Type]wording{
		BookingReceived: {
			Subject:  "Rezervim i ri",
			Intro:    "Një pacient ka rezervuar termin në kalendarin tuaj. Termini është i konfirmuar.",
			NextStep: "Hapeni aplikacionin Vizita për t’i parë detajet.",
		},
		BookingMoved: {
			Subject:  "Një termin u zhvendos",
			Intro:    "Një pacient e ka zhvendosur terminin. Ora e mëparshme është përsëri e lirë.",
			NextStep: "Kalendari juaj në aplikacionin Vizita është përditësuar.",
		},
		BookingCancelled: {
			Subject:  "Një termin u anulua",
			Intro:    "Një termin në kalendarin tuaj nuk do të mbahet.",
			NextStep: "Kalendari juaj në aplikacionin Vizita është përditësuar.",
		},
		RequestReceived: {
			Subject:  "Kërkesë e re për termin",
			Intro:    "Një pacient ka kërkuar termin dhe po e pret përgjigjen tuaj.",
			NextStep: "Pranojeni ose refuzojeni në aplikacionin Vizita. Kërkesa skadon pas 7 ditësh.",
		},
		RequestCancelled: {
			Subject:  "Një kërkesë u anulua",
			Intro:    "Një kërkesë për termin është tërhequr. Nuk keni nevojë të bëni asgjë.",
			NextStep: "Kërkesat tuaja në aplikacionin Vizita janë përditësuar.",
		},
		RequestExpired: {
			Subject:  "Një kërkesë ka skaduar",
			Intro:    "Një kërkesë mbeti 7 ditë pa përgjigje. E kemi njoftuar pacientin se u mbyll.",
			NextStep: "Nëse nuk pranoni kërkesa, mund t’i çaktivizoni te Orari në aplikacionin Vizita.",
		},
		ProfilePublished: {
			Subject:  "Profili juaj u publikua",
			Intro:    "E kemi shqyrtuar profilin tuaj dhe pacientët tani mund ta gjejnë në Vizita.",
			NextStep: "Kontrollojeni Orarin në aplikacionin Vizita, që pacientët të mund të rezervojnë.",
		},
		ProfileRejected: {
			Subject:  "Profili juaj ka nevojë për ndryshime",
			Intro:    "E kemi shqyrtuar profilin tuaj dhe nuk mund ta miratojmë ashtu siç është dërguar.",
			NextStep: "Hapeni aplikacionin Vizita për ta lexuar arsyen. Kur e ruani, profili dërgohet sërish për shqyrtim.",
		},
		ProfileHidden: {
			Subject:  "Profili juaj është fshehur",
			Intro:    "Pacientët nuk mund ta gjejnë më profilin tuaj dhe terminet e ardhshme janë anuluar.",
			NextStep: "Hapeni aplikacionin Vizita për ta lexuar arsyen.",
		},
	},
	Invitations: map[string]wording{
		"link": {
			Subject:  "Një klinikë ju fton t’i bashkoheni",
			Intro:    "Një klinikë dëshiron t’ju shfaqë në profilin e saj dhe t’ju ndihmojë me kalendarin.",
			NextStep: "Hapeni aplikacionin Vizita për të lexuar çfarë do të shohë klinika, pastaj pranoni ose refuzoni.",
		},
		"manager": {
			Subject:  "Jeni ftuar të menaxhoni një klinikë",
			Intro:    "Një klinikë ju fton t’i menaxhoni terminet dhe profilin e saj në Vizita.",
			NextStep: "Hapeni aplikacionin Vizita për ta pranuar ose refuzuar ftesën.",
		},
		"ownership": {
			Subject:  "Profili juaj po ju pret",
			Intro:    "Një klinikë ka krijuar një profil profesional për ju në Vizita dhe ju fton ta merrni përsipër.",
			NextStep: "Hapeni aplikacionin Vizita për ta parë profilin, pastaj pranoni ose refuzoni.",
		},
	},

	Time:            "Kur",
	NewTime:         "Ora e re",
	PreviousTime:    "Ora e mëparshme",
	FreeTime:        "Ora e lirë",
	CurrentTime:     "Ora juaj e tanishme",
	With:            "Te",
	Clinic:          "Klinika",
	Address:         "Adresa",
	Phone:           "Telefoni",
	PatientLabel:    "Pacienti",
	Attendee:        "Për",
	Profile:         "Profili",
	NoAccount:       "Nuk keni llogari? Instalojeni aplikacionin dhe regjistrohuni me këtë adresë emaili. Nëse nuk e njihni këtë klinikë, shpërfilleni këtë email.",
	Footer:          "Përgjigjet në këtë email nuk lexohen. Vizita nuk është shërbim emergjent: në rast urgjence, thirrni 112.",
	Privacy:         "Njoftimi për privatësinë",
	CalendarSummary: "Termin (Vizita)",
	InstantFormat:   "%s, %d %s %d, ora\u00a0%s",
	Weekdays:        [7]string{"E diel", "E hënë", "E martë", "E mërkurë", "E enjte", "E premte", "E shtunë"},
	Months: [12]string{
		"janar", "shkurt", "mars", "prill", "maj", "qershor",
		"korrik", "gusht", "shtator", "tetor", "nëntor", "dhjetor",
	},
}
