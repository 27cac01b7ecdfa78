package invoice

import (
	"wellies/server/internal/api/oapi"
	"wellies/server/internal/datetime"
	"wellies/server/internal/money"
	"wellies/server/internal/pdf"
)

var missedDayStyles = map[oapi.MissedDayKind]struct {
	label string
	fill  pdf.Fill
}{
	oapi.MissedDayKindChildSick:     {"Off sick", pdf.FillYellow},
	oapi.MissedDayKindFamilyHoliday: {"Holiday", pdf.FillYellow},
	oapi.MissedDayKindSettingClosed: {"Closed", pdf.FillGrey},
	oapi.MissedDayKindBankHoliday:   {"Bank holiday", pdf.FillGrey},
}

func getMonday(date datetime.Date) datetime.Date {
	const daysPerWeek = 7
	return date.AddDays(-(int(date.GetStartTime().Weekday()) + daysPerWeek - 1) % daysPerWeek)
}

func newCalendarDay(day oapi.InvoiceDay) pdf.CalendarDay {
	cell := pdf.CalendarDay{Title: day.Date.Format("2 Jan"), Fill: pdf.FillTeal}
	if day.FundedHundredths > 0 {
		cell.Fill = pdf.FillLime
	}
	if day.MissedKind != nil {
		style := missedDayStyles[*day.MissedKind]
		cell.Lines, cell.Fill = []string{style.label}, style.fill
	}
	if day.FundedHundredths > 0 {
		cell.Lines = append(cell.Lines, money.FormatHundredths(day.FundedHundredths)+" h funded")
	}
	if day.PaidHundredths > 0 {
		cell.Lines = append(cell.Lines, money.FormatHundredths(day.PaidHundredths)+" h paid")
	}
	return cell
}

// listCalendarWeeks returns each week that has one of days, which are in date order.
func listCalendarWeeks(days []oapi.InvoiceDay) []pdf.CalendarWeek {
	daysByDate := map[datetime.Date]oapi.InvoiceDay{}
	var mondays []datetime.Date
	for _, day := range days {
		daysByDate[day.Date] = day
		if monday := getMonday(day.Date); len(mondays) == 0 || mondays[len(mondays)-1] != monday {
			mondays = append(mondays, monday)
		}
	}
	weeks := make([]pdf.CalendarWeek, len(mondays))
	for weekIndex, monday := range mondays {
		for dayIndex := range weeks[weekIndex] {
			date := monday.AddDays(dayIndex)
			weeks[weekIndex][dayIndex] = pdf.CalendarDay{Title: date.Format("2")}
			if day, isBooked := daysByDate[date]; isBooked {
				weeks[weekIndex][dayIndex] = newCalendarDay(day)
			}
		}
	}
	return weeks
}
