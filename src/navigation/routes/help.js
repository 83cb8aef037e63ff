import AnnouncementsScreen from '../../screens/help/AnnouncementsScreen';
import DeskAnnouncementsScreen from '../../screens/help/desk/DeskAnnouncementsScreen';
import DeskTicketScreen from '../../screens/help/desk/DeskTicketScreen';
import DeskTicketsScreen from '../../screens/help/desk/DeskTicketsScreen';
import NewAnnouncementScreen from '../../screens/help/desk/NewAnnouncementScreen';
import NewTicketScreen from '../../screens/help/NewTicketScreen';
import QuestionChargeScreen from '../../screens/help/QuestionChargeScreen';
import TicketPhotoScreen from '../../screens/help/TicketPhotoScreen';
import TicketScreen from '../../screens/help/TicketScreen';
import TicketsScreen from '../../screens/help/TicketsScreen';

export const HELP_ROUTES = {
  Announcements: {
    screen: AnnouncementsScreen,
    title: 'Announcements',
    path: 'announcements',
  },
  Tickets: { screen: TicketsScreen, title: 'Help' },
  NewTicket: { screen: NewTicketScreen, title: 'Ask for help' },
  QuestionCharge: {
    screen: QuestionChargeScreen,
    title: 'Question this charge',
  },
  Ticket: { screen: TicketScreen, title: 'Help', path: 'tickets/:ticketId' },
  TicketPhoto: { screen: TicketPhotoScreen, title: 'Photo' },
};

export const DESK_HELP_ROUTES = {
  DeskAnnouncements: {
    screen: DeskAnnouncementsScreen,
    title: 'Announcements',
  },
  NewAnnouncement: { screen: NewAnnouncementScreen, title: 'New announcement' },
  DeskTickets: { screen: DeskTicketsScreen, title: 'Help requests' },
  DeskTicket: {
    screen: DeskTicketScreen,
    title: 'Help request',
    path: 'desk/tickets/:ticketId',
  },
};
