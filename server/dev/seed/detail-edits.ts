import type { DetailEdit, DetailField } from '../../src/features/details/schemas.ts';

type SampleEdit = [
  field: DetailField,
  ageDays: number,
  editorName: string,
  value: DetailEdit['value'],
];

/** Invented details by spot slug. The edits of one field are in time order. */
export const SAMPLE_DETAIL_EDITS: Record<string, SampleEdit[]> = {
  torbole: [
    ['entry', 3, 'Giulia', 'Pebble beach west of the Sarca mouth. Stay outside the buoys.'],
    ['height', 14, 'Matthias', '2.1 m barrier at the lakeside car park.'],
    ['parking', 96, 'Luca', 'Paid car park by the lake.'],
    ['parking', 41, 'Matthias', 'Paid, 150 m from the rigging lawn.'],
    ['parking', 5, 'Lena', 'Paid, 150 m from the rigging lawn. Full by 11:00 on summer weekends.'],
    ['showers', 58, 'Jonas', 'Cold and free, behind the beach bar.'],
    ['other', 27, 'Giulia', 'Ferries have right of way. Wear a buoyancy aid.'],
  ],
  malcesine: [
    ['entry', 19, 'Luca', 'Narrow gravel beach with a steep edge. Boots help.'],
    ['parking', 8, 'Anke', 'Bays along the lake road. Be there by 07:00 for the Pelèr.'],
    ['other', 33, 'Luca', 'Most kiters launch from a boat. Book the lift a day ahead.'],
  ],
  walchensee: [
    ['entry', 22, 'Lena', 'Flacher Kiesstrand an der Surferwiese. Nach zehn Metern wird es tief.'],
    ['height', 47, 'Matthias', 'Keine Schranke, aber Übernachten im Bus ist verboten.'],
    ['parking', 6, 'Jonas', 'Tagesticket am Automaten. An Thermiktagen ab 10 Uhr voll.'],
    ['showers', 70, 'Lena', 'Keine Duschen. Toiletten gibt es am Parkplatz.'],
  ],
  silvaplana: [
    ['entry', 11, 'Reto', 'Kiters and windsurfers have separate lawns. Follow the signs.'],
    ['parking', 36, 'Sofia', 'Paid car park near the campsite, five minutes on foot.'],
    ['showers', 36, 'Sofia', 'Warm showers at the sports centre, for a small fee.'],
    ['other', 2, 'Reto', 'The water stays cold all summer. Bring a 5/4.'],
  ],
  vassiliki: [
    ['entry', 16, 'Eleni', 'Sand and small pebbles, waist-deep for a long way.'],
    ['showers', 44, 'Nikos', 'At the rental centres. Ask first.'],
    ['other', 9, 'Eleni', 'Keep clear of the ferry lane on the harbour side.'],
  ],
  'st-peter-ording': [
    ['entry', 12, 'Anke', 'Wide sand beach. Launch only inside the marked water sports zone.'],
    ['parking', 4, 'Mads', 'On the beach in season, for a fee. Stay on the hard sand.'],
    ['showers', 51, 'Freja', 'Cold showers at the stilt house.'],
    ['other', 20, 'Anke', 'Strong current in the channel on a rising tide.'],
  ],
  buesum: [
    ['entry', 30, 'Anke', 'Über die Treppe am Deich. Schuhe anziehen, im Watt liegen Muscheln.'],
    ['tide', 7, 'Mads', { minM: 2.8, maxM: null }],
  ],
};
