package pdf

import "strings"

const (
	daysPerWeek     = 7
	calendarGap     = 1.2
	calendarPadding = 1.8
)

// Fill is the background of a CalendarDay.
type Fill int

// The fills of a CalendarDay. Their colours match the app's tones.
const (
	FillNone Fill = iota
	FillLime
	FillTeal
	FillYellow
	FillGrey
)

var colorsByFill = map[Fill]color{
	FillLime: {0xF1, 0xF5, 0xD6}, FillTeal: colorTint, FillYellow: {0xFE, 0xF3, 0xC7}, FillGrey: {0xEE, 0xF2, 0xF5},
}

// CalendarDay is one cell of a calendar.
type CalendarDay struct {
	Title string
	Lines []string
	Fill  Fill
}

// CalendarWeek is Monday to Sunday.
type CalendarWeek [daysPerWeek]CalendarDay

// AddCalendar adds a titled grid of weeks, on one page if it is no taller than half of one.
func (d *Document) AddCalendar(title string, weeks []CalendarWeek) {
	const headingHeight = 20.0
	const columnWidth = contentWidth / daysPerWeek
	newDayCell := func(index int, spans ...span) cell {
		return d.newCell(pageMargin+float64(index)*columnWidth+calendarPadding, columnWidth-calendarGap-calendarPadding, AlignLeft, spans...)
	}

	header := row{verticalPadding: calendarGap}
	for index, name := range strings.Fields("MON TUE WED THU FRI SAT SUN") {
		header.cells = append(header.cells, newDayCell(index, span{name, styleLabel}))
	}
	rows := []row{header}
	height := headingHeight + header.getHeight()
	for _, week := range weeks {
		weekRow := row{verticalPadding: calendarPadding, drawBackground: func(top, height float64) {
			for index, day := range week {
				if day.Fill != FillNone {
					d.drawPanel(colorsByFill[day.Fill], pageMargin+float64(index)*columnWidth, top+calendarGap/2, columnWidth-calendarGap, height-calendarGap)
				}
			}
		}}
		for index, day := range week {
			spans := []span{{day.Title, styleStrong}}
			if day.Fill == FillNone {
				spans[0].style = styleMuted
			}
			for _, text := range day.Lines {
				spans = append(spans, span{text, styleCaption})
			}
			weekRow.cells = append(weekRow.cells, newDayCell(index, spans...))
		}
		rows = append(rows, weekRow)
		height += weekRow.getHeight()
	}

	d.reserveHeight(min(height, maxUnbrokenRowHeight))
	d.AddHeading(title)
	d.isAfterHeading = false
	for _, calendarRow := range rows {
		d.addRow(calendarRow)
	}
}
