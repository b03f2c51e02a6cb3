import type { occupancy as english } from '../en/occupancy';

export const occupancy: typeof english = {
  count: '{{count}} auf dem Wasser',
  privacy: 'Wir zeigen nur die Zahl, nie Namen.',
  emptyTitle: 'Niemand eingecheckt',
  emptyMessage:
    'Du gehst raus? Check ein, damit andere Bescheid wissen. Deinen Namen zeigen wir nie.',
  errorTitle: 'Gerade keine Zahlen',
  bySport: 'Gerade draußen',
  checkIn: 'Einchecken',
  checkInHere: 'Hier einchecken',
  checkOut: 'Auschecken',
  checkedIn: 'Du bist eingecheckt',
  checkedInElsewhere: 'Du bist am Spot {{spot}} eingecheckt',
  since: 'Seit {{time}}',
  duration: 'Dein Check-in endet nach 4 Stunden.',
  expiryTime: 'Dein Check-in endet um {{time}}.',
  endsOtherCheckIn: 'Das beendet deinen anderen Check-in.',
  offline: 'Zum Ein- und Auschecken brauchst du Internet.',
  safety: {
    title: 'Niemand überwacht Check-ins',
    message: 'Sag jemandem an Land, wann du zurück sein willst. Wähle im Notfall die 112.',
  },
};
