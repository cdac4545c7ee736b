export const alerts = {
  offersChannel: 'Order offers',
  offerTitle: 'New order: {{pay}}',
  offerBody: '{{pickup}} to {{drop}}. The pickup is {{distance}} away.',
  trackingTitle: 'You are online',
  trackingIdle: 'Your location is used to find orders near you.',
  trackingOnOrder: 'The customer can see your location.',
  orderChangedTitle: 'Your order has changed',
  orderChangedBody: 'Open the app to see order {{code}}.',
};
