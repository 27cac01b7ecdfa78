package mail

import (
	"bytes"
	_ "embed"
	"fmt"
	htmltemplate "html/template"
	netmail "net/mail"
	"strings"
	texttemplate "text/template"

	"github.com/google/uuid"
	"github.com/jordan-wright/email"
)

var (
	//go:embed layout.html.tmpl
	htmlLayoutSource string
	//go:embed layout.txt.tmpl
	textLayoutSource string

	htmlLayout = htmltemplate.Must(htmltemplate.New("html").Parse(htmlLayoutSource))
	textLayout = texttemplate.Must(texttemplate.New("text").Parse(textLayoutSource))
)

// Message is one mail to one recipient. Every string is plain text, which the layout escapes. The
// layout shows Heading, Paragraphs, Highlight, Sections and ClosingParagraphs in that order.
type Message struct {
	To     string
	ToName string
	// SenderName is the setting that the mail is from. Leave it empty for mail from Wellies itself.
	SenderName string
	ReplyTo    string
	Subject    string

	Heading           string
	Paragraphs        []string
	Highlight         *Highlight
	Sections          []Section
	ClosingParagraphs []string
	Attachments       []Attachment

	// Topic selects the FailureHandler, which receives ReferenceID. Both are optional.
	Topic       string
	ReferenceID uuid.UUID
}

// Highlight is one prominent value, such as a code or an amount.
type Highlight struct {
	Label   string
	Value   string
	Caption string
}

// Section is a titled table of labels and values.
type Section struct {
	Title string
	Rows  []Row
}

// Row is one line of a Section.
type Row struct {
	Label string
	Value string
}

// Attachment is a file. Generate Filename from ASCII, never from a user's text.
type Attachment struct {
	Filename    string
	ContentType string
	Content     []byte
}

// encode returns the MIME message with a text and an HTML part.
func (m Message) encode(from netmail.Address) ([]byte, error) {
	var htmlBody, textBody bytes.Buffer
	if err := htmlLayout.Execute(&htmlBody, m); err != nil {
		return nil, fmt.Errorf("render HTML part: %w", err)
	}
	if err := textLayout.Execute(&textBody, m); err != nil {
		return nil, fmt.Errorf("render text part: %w", err)
	}

	if m.SenderName != "" {
		from.Name = collapseWhitespace(m.SenderName) + " via Wellies"
	}
	message := email.NewEmail()
	message.From = from.String()
	message.To = []string{m.To}
	message.Subject = collapseWhitespace(m.Subject)
	message.HTML, message.Text = htmlBody.Bytes(), textBody.Bytes()
	if m.ReplyTo != "" {
		message.ReplyTo = []string{m.ReplyTo}
	}
	for _, attachment := range m.Attachments {
		if _, err := message.Attach(bytes.NewReader(attachment.Content), attachment.Filename, attachment.ContentType); err != nil {
			return nil, fmt.Errorf("attach %s: %w", attachment.Filename, err)
		}
	}
	return message.Bytes()
}

// collapseWhitespace keeps a user's line breaks out of the headers.
func collapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
