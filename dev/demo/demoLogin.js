export const DEMO_LOGIN = {
  email: 'demo@apronlog.example',
  password: 'harbour-grill',
  pins: { Elif: '1234', Sam: '2345', Mehmet: '3456', Priya: '4567' },
};
