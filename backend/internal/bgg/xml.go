package bgg

import (
	"bytes"
	"cmp"
	"context"
	"encoding/xml"
	"fmt"
	"net/http"
	"net/url"
	"strings"
)

// getXML decodes a response of the XML API, whose root element must be rootName, into target.
func (c *Client) getXML(ctx context.Context, endpoint string, query url.Values, rootName string, target any) error {
	address := c.siteURL + "/xmlapi2/" + endpoint + "?" + query.Encode()
	body, err := getBody(ctx, c.readClient, address, http.Header{"Authorization": {"Bearer " + c.token}})
	if err != nil {
		return err
	}
	document := xmlDocument{rootName: rootName, target: target}
	if err := xml.Unmarshal(bytes.Map(dropForbiddenCharacter, body), &document); err != nil {
		return fmt.Errorf("%w: decode %s: %w", ErrUnreachable, endpoint, err)
	}
	return document.siteError
}

// xmlDocument decodes either the expected document or an error that arrived as HTTP 200.
type xmlDocument struct {
	rootName  string
	target    any
	siteError error
}

func (d *xmlDocument) UnmarshalXML(decoder *xml.Decoder, root xml.StartElement) error {
	switch root.Name.Local {
	case d.rootName:
		return decoder.DecodeElement(d.target, &root)
	case "error", "errors", "div":
		var element struct {
			MessageAttribute string `xml:"message,attr"`
			Message          string `xml:"message"`
			NestedMessage    string `xml:"error>message"`
			Text             string `xml:",chardata"`
		}
		if err := decoder.DecodeElement(&element, &root); err != nil {
			return err
		}
		message := cmp.Or(element.MessageAttribute, element.Message, element.NestedMessage, element.Text)
		d.siteError = classifyReadError(strings.TrimSpace(message))
		return nil
	default:
		return fmt.Errorf("root element is %q, expected %q", root.Name.Local, d.rootName)
	}
}

func classifyReadError(message string) error {
	switch message {
	case "Invalid username specified", "Invalid object or user":
		return ErrUserNotFound
	case "Rate limit exceeded.":
		return fmt.Errorf("%w: %s", ErrUnreachable, message)
	default:
		return &RejectedError{Message: message}
	}
}

// dropForbiddenCharacter removes what XML 1.0 forbids, so that one such character in a member's
// comment cannot make a whole listing unreadable.
func dropForbiddenCharacter(character rune) rune {
	isControl := character < ' ' && character != '\t' && character != '\n' && character != '\r'
	if isControl || character == '\uFFFE' || character == '\uFFFF' {
		return -1
	}
	return character
}
