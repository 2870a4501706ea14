package importer

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/unicode/norm"

	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/provider"
)

const (
	cleanHeader = "external_id,kind,name,specialties,city,address,lat,lng,phone\n"
	cleanRow    = "a1,professional,Dr. Besa Çela,Stomatologji|Orthodontics,Priština,Rr. Luan Haradinaj 3,42.6633,21.1622,044123456\n"
	cleanFile   = cleanHeader + cleanRow
)

func getCleanInput(store *fixture.Store) provider.Input {
	return provider.Input{
		Kind: "professional", Name: "Dr. Besa Çela", CityID: store.GetCityID("Prishtinë"), Address: "Rr. Luan Haradinaj 3",
		SpecialtyIDs: []uuid.UUID{store.GetSpecialtyID("dentistry"), store.GetSpecialtyID("orthodontics")},
		Lat:          42.6633, Lng: 21.1622, PinSource: "imported", Phone: "+38344123456",
		Languages: []string{}, Services: []provider.ServiceInput{},
	}
}

func TestSavedFormsGiveTheCleanResult(t *testing.T) {
	store := fixture.NewStore(t)
	utf16File, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(cleanFile)
	require.NoError(t, err)

	for name, content := range map[string]string{
		"clean":                       cleanFile,
		"byte order mark":             "\ufeff" + cleanFile,
		"UTF-16 with byte order mark": utf16File,
		"CRLF":                        strings.ReplaceAll(cleanFile, "\n", "\r\n"),
		"CR":                          strings.ReplaceAll(cleanFile, "\n", "\r"),
		"tabs":                        strings.ReplaceAll(cleanFile, ",", "\t"),
		"semicolons, decimal commas":  strings.NewReplacer(",", ";", "42.", "42,", "21.", "21,").Replace(cleanFile),
		"header case and spaces":      "External ID, Kind ,NAME,Specialties,City,Address,Lat,Lng,Phone\n" + cleanRow,
		"title above the header":      "Lista \"2027\", name\n\n" + cleanFile,
		"empty rows":                  cleanHeader + ",,,,,,,,\n\n" + cleanRow + " \n,,\n",
		"phone without leading zero":  strings.Replace(cleanFile, "044", "44", 1),
		"phone without plus sign":     strings.Replace(cleanFile, "044", "38344", 1),
		"decomposed Unicode":          norm.NFD.String(cleanFile),
	} {
		t.Run(name, func(t *testing.T) {
			file, err := ParseFile("listings.csv", []byte(content), store.Catalog)

			require.NoError(t, err)
			require.Len(t, file.rows, 1)
			assert.Equal(t, getCleanInput(store), file.rows[0].input)
		})
	}
}

func TestWorkbookKeepsDigitsThatItsNumberFormatHides(t *testing.T) {
	store := fixture.NewStore(t)
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetCellValue("Sheet1", "A1", "Lista e mjekëve"))
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A3", new(strings.Split(cleanHeader, ","))))
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A4", new(strings.Split(cleanRow, ","))))
	require.NoError(t, workbook.SetSheetRow("Sheet1", "G4", &[]any{42.6633, 21.1622, 44123456}))
	twoDecimals, err := workbook.NewStyle(&excelize.Style{NumFmt: 2})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStyle("Sheet1", "G4", "H4", twoDecimals))
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)

	file, err := ParseFile("Listings.XLSX", content.Bytes(), store.Catalog)

	require.NoError(t, err)
	assert.Equal(t, []row{{line: 4, externalID: "a1", input: getCleanInput(store)}}, file.rows)
}

func TestInvalidValueNamesItsLineColumnAndValue(t *testing.T) {
	store := fixture.NewStore(t)
	for _, test := range []struct{ name, column, cleanValue, value string }{
		{"empty id", "external_id", "a1", ""},
		{"unknown kind", "kind", "professional", "doctor"},
		{"long name", "name", "Dr. Besa Çela", strings.Repeat("a", 121)},
		{"control character", "name", "Dr. Besa Çela", "Besa\x1b[2J"},
		{"unknown specialty", "specialties", "Stomatologji|Orthodontics", "Stomatologji|Astrologji"},
		{"unknown city", "city", "Priština", "Tirana"},
		{"position in North Macedonia", "lat", "42.6633", "41.9"},
		{"NaN", "lat", "42.6633", "NaN"},
		{"text for a coordinate", "lng", "21.1622", "east"},
		{"foreign phone", "phone", "044123456", "+4915112345678"},
		{"phone rounded by a spreadsheet", "phone", "044123456", "3.83441E+10"},
	} {
		t.Run(test.name, func(t *testing.T) {
			content := "Title\n" + cleanHeader + strings.Replace(cleanRow, test.cleanValue, test.value, 1)

			_, err := ParseFile("listings.csv", []byte(content), store.Catalog)

			var problems Problems
			require.ErrorAs(t, err, &problems)
			require.Len(t, problems, 1)
			assert.Equal(t, []any{3, test.column, test.value}, []any{problems[0].Line, problems[0].Column, problems[0].Value})
		})
	}
}

func TestUnreadableFileNamesTheCause(t *testing.T) {
	store := fixture.NewStore(t)
	windowsFile, err := charmap.Windows1252.NewEncoder().String(cleanFile)
	require.NoError(t, err)

	for expected, content := range map[string]string{
		"line 2: the encoding is not UTF-8":           windowsFile,
		"no header row found":                         cleanRow,
		"no rows below its header":                    cleanHeader,
		"line 1: the header lacks the columns: phone": strings.Replace(cleanFile, "phone", "tel", 1),
		"line 1: the column name occurs twice":        "Name," + cleanFile,
		`value "a1": already occurs on line 2`:        cleanFile + cleanRow,
		"lies beyond the header":                      strings.Replace(cleanFile, "42.6633", "42,6633", 1),
		"parse error on line 2":                       strings.Replace(cleanFile, "Luan", `"Luan`, 1),
	} {
		t.Run(expected, func(t *testing.T) {
			_, err := ParseFile("listings.csv", []byte(content), store.Catalog)

			assert.ErrorContains(t, err, expected)
		})
	}
}

func TestUnknownColumnIsReported(t *testing.T) {
	file, err := ParseFile("listings.csv", []byte("Shënime,"+cleanHeader+"x,"+cleanRow), fixture.NewStore(t).Catalog)

	require.NoError(t, err)
	assert.Equal(t, []string{"Shënime"}, file.ListIgnoredColumns())
}
