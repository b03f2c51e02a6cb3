export interface SampleChat {
  slug: string;
  yesterday: [localHour: number, authorName: string, text: string][];
  /** At most two hours old, with texts that suit any time of day. */
  recent: [ageMinutes: number, authorName: string, text: string][];
}

export const SAMPLE_CHATS: SampleChat[] = [
  {
    slug: 'torbole',
    yesterday: [
      [11.1, 'Lena', 'Glassy at the river mouth. Anyone know if the big car park still has room?'],
      [11.2, 'Matthias', 'About twenty spaces left.'],
      [12.8, 'Matthias', 'Dark line coming up from Limone. Ten minutes, I’d say.'],
      [13.85, 'Jonas', 'Just parked. 5.3 or 4.7?'],
      [14.05, 'Giulia', 'Take the 5.3. Steady in the middle, a bit more by the west cliffs.'],
      [18.4, 'Jonas', 'Good call, grazie! Three hours on one sail.'],
    ],
    recent: [
      [52, 'Sofia', 'First week on the wing. Where do I launch without being in everyone’s way?'],
      [44, 'Luca', 'West of the Sarca mouth. Walk out until it’s deep enough for the foil.'],
      [9, 'Giulia', 'I’m in the blue van if you want company for the first runs.'],
    ],
  },
  {
    slug: 'malcesine',
    yesterday: [
      [6.7, 'Luca', 'Pelèr is on. Whitecaps all the way across.'],
      [10.3, 'Reto', 'Worth the alarm clock. It dropped just before ten.'],
    ],
    recent: [[35, 'Anke', 'Found a black harness on the rigging lawn. It’s at the bar.']],
  },
  {
    slug: 'walchensee',
    yesterday: [
      [9.25, 'Matthias', 'Parkplätze an der Wiese sind schon fast voll.'],
      [12.6, 'Lena', 'Thermik steht! Mit dem 7er gut im Gleiten.'],
      [17.35, 'Jonas', 'Bis fünf durchgehalten. Das Wasser ist frisch, nehmt den langen Neo mit.'],
    ],
    recent: [
      [71, 'Lena', 'Fährt am Samstag jemand ab München? Ich hätte Platz für ein Board.'],
      [23, 'Reto', 'Bin dabei. Ich bringe Brezn mit.'],
    ],
  },
  {
    slug: 'silvaplana',
    yesterday: [
      [12.15, 'Reto', 'Maloja wind arrived right on time. Most are on 12 m.'],
      [12.4, 'Sofia', 'Is a 4/3 warm enough?'],
      [12.5, 'Reto', 'Bring the 5/4. The lake never really warms up.'],
    ],
    recent: [],
  },
  {
    slug: 'st-peter-ording',
    yesterday: [
      [14.2, 'Anke', 'Bei auflaufendem Wasser ordentlich Strömung im Priel, passt auf.'],
      [16.9, 'Mads', 'Flat water behind the sandbank. Well powered on the 9.'],
    ],
    recent: [[18, 'Freja', 'Could someone launch me? Orange kite, by the stilt house.']],
  },
  {
    slug: 'klitmoeller',
    yesterday: [
      [15.5, 'Mads', 'Shoulder high on the reef and cleaning up.'],
      [15.7, 'Freja', 'On my way. Save me a set.'],
    ],
    recent: [],
  },
  {
    slug: 'vassiliki',
    yesterday: [
      [14.6, 'Eleni', 'Cloud on the ridge. Eric is on his way.'],
      [19.2, 'Nikos', '4.7 until sunset. My hands need a rest day.'],
    ],
    recent: [[64, 'Eleni', 'Anyone up for freestyle practice this week?']],
  },
];
