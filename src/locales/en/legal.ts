export const legal = {
  contact: 'Contact us',
  operator: 'Whitecap is operated by {{operatorName}}.',
  safety: {
    title: 'Safety note',
    sections: [
      {
        title: 'A forecast is no guarantee',
        body: 'Wind, gusts, thunderstorms and tides can differ from what Whitecap shows, most of all in the mountains and several days ahead. A day without a warning can still be dangerous.',
      },
      {
        title: 'Official warnings come first',
        body: 'Whitecap does not replace the warnings of weather services, coast guards or the storm lights on lakes. Always follow them and the local rules. Tide curves are not for navigation.',
      },
      {
        title: 'You make the call',
        body: 'Grades and gear sizes are a guide and know nothing of your skill. Judge the conditions at the water, never ride alone in offshore wind, and come in when you hear thunder.',
      },
      {
        title: 'Nobody monitors check-ins',
        body: 'A check-in or chat message does not call for help. Tell someone ashore when you will be back. In an emergency, call 112.',
      },
    ],
  },
  privacy: {
    title: 'Privacy',
    sections: [
      {
        title: 'Without an account',
        body: 'The app creates a random device ID. Our server stores it with the spots you follow. Your IP address is processed to answer requests and to limit abuse.',
      },
      {
        title: 'With an account',
        body: 'We store your e-mail address or your Apple or Google sign-in ID, your display name and settings, your follows, alerts, check-ins, flags and blocks, and the proof of a Pro purchase. We need these to provide the service.',
      },
      {
        title: 'What others see',
        body: 'Your messages, wind reports and edits to spot details are public, with your display name. Reports and ratings improve the forecast for everyone. Check-ins appear only as a count. Other riders never see your e-mail address.',
      },
      {
        title: 'Location and weight',
        body: 'Location is optional. It is sent to our server to find spots near you and is not saved to your profile. Your phone also checks whether you are at a spot, to ask about the wind; that check sends nothing. Your body weight stays on your phone.',
      },
      {
        title: 'Other companies',
        body: 'Maps come from Google, which receives your IP address and the area you view. Apple and Google handle their own sign-in and payments. Ads come from our own server and do not track you. The AI that writes summaries receives forecast data only.',
      },
      {
        title: 'Deleting your data',
        body: '“Delete my data” in Settings removes your profile, follows and check-ins at once, with or without an account. Messages, reports, ratings and edits remain without your name. You can also ask us for a copy or a correction, and complain to your data protection authority.',
      },
    ],
  },
  terms: {
    title: 'Terms and rules',
    sections: [
      {
        title: 'Using Whitecap',
        body: 'Whitecap offers forecasts and community information for personal use. We cannot promise that they are correct or always available. You go on the water at your own risk.',
      },
      {
        title: 'Community rules',
        body: 'Be respectful, and report only wind that you have seen yourself. There is no tolerance for harassment, hate, threats, sexual or illegal content, spam, or other people’s personal data. By signing in you accept these rules.',
      },
      {
        title: 'Moderation',
        body: 'You can flag any chat message and block its author. Moderators hide messages and revert edits that break the rules. Anyone who breaks them can lose their account.',
      },
      {
        title: 'Your posts',
        body: 'What you post remains yours. You allow us to show it in Whitecap and to use reports and ratings to improve forecasts, without your name once you have deleted your data.',
      },
      {
        title: 'Whitecap Pro',
        body: 'Pro is a one-time purchase for one account. It removes ads and the limit on followed spots. The App Store or Google Play handles payment and refunds. Your statutory rights are not affected.',
      },
    ],
  },
  credits: {
    title: 'Sources and licences',
    message:
      'Whitecap blends, corrects and derives its values from these sources, so they differ from the originals.',
    groups: {
      weather: 'Weather',
      measurements: 'Wind measurements',
      terrain: 'Terrain',
      coast: 'Tides and shorelines',
      software: 'Font and icons',
      licenses: 'Licence texts',
    },
  },
};
