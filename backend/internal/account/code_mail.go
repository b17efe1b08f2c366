package account

import (
	_ "embed" // for codeMailSource
	"fmt"
	"html/template"
	"strings"

	"quibble/backend/internal/mail"
)

//go:embed code_mail.html
var codeMailSource string

var codeMailTemplate = template.Must(template.New("codeMail").Parse(codeMailSource))

type codeMailWording struct {
	// subjectFormat takes the code, so that a notification shows it.
	subjectFormat string
	instruction   string
	// footerFormat takes CodeLifetime in minutes.
	footerFormat string
}

var codeMailWordings = map[string]codeMailWording{
	"en": {
		subjectFormat: "%s is your Quibble sign-in code",
		instruction:   "Enter this code in Quibble to sign in:",
		footerFormat:  "It works once, for %d minutes. If you didn't ask for it, you can ignore this email.",
	},
	"de": {
		subjectFormat: "%s ist dein Anmeldecode für Quibble",
		instruction:   "Gib diesen Code in Quibble ein, um dich anzumelden:",
		footerFormat:  "Er gilt einmal und %d Minuten lang. Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.",
	},
	"fr": {
		subjectFormat: "%s est votre code de connexion Quibble",
		instruction:   "Saisissez ce code dans Quibble pour vous connecter\u00a0:",
		footerFormat:  "Il est valable une seule fois, pendant %d minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail.",
	},
	"es": {
		subjectFormat: "%s es tu código de acceso a Quibble",
		instruction:   "Introduce este código en Quibble para iniciar sesión:",
		footerFormat:  "Sirve una sola vez, durante %d minutos. Si no lo has pedido, puedes ignorar este correo.",
	},
}

// buildCodeMessage words the mail in the language of languageTag, or in defaultLanguage when that has no wording.
func buildCodeMessage(email, code, languageTag string) (mail.Message, error) {
	language, _, _ := strings.Cut(strings.ToLower(languageTag), "-")
	if _, ok := codeMailWordings[language]; !ok {
		language = defaultLanguage
	}
	wording := codeMailWordings[language]
	footer := fmt.Sprintf(wording.footerFormat, int(CodeLifetime.Minutes()))

	var html strings.Builder
	fields := map[string]string{"Language": language, "Instruction": wording.instruction, "Code": code, "Footer": footer}
	if err := codeMailTemplate.Execute(&html, fields); err != nil {
		return mail.Message{}, fmt.Errorf("render sign-in mail: %w", err)
	}
	return mail.Message{
		To:      email,
		Subject: fmt.Sprintf(wording.subjectFormat, code),
		Text:    strings.Join([]string{wording.instruction, code, footer}, "\n\n"),
		HTML:    html.String(),
	}, nil
}
