import type {Translation} from '../../types';
import type {map as english} from '../en/map';

export const map: Translation<typeof english> = {
  title: 'Lokacioni',
  zoomIn: 'Zmadho',
  zoomOut: 'Zvogëlo',
  scale: 'Shkalla e hartës: {{distance}}',
  attribution: '© OpenStreetMap, GeoNames',
  userPosition: 'Lokacioni juaj',
  openMap: 'Hap hartën',
  cluster_one: '{{count}} rezultat, zmadho',
  cluster_other: '{{count}} rezultate, zmadho',
  providersHere_one: '{{count}} rezultat në këtë vend',
  providersHere_other: '{{count}} rezultate në këtë vend',
  approximate: 'Pika në hartë është e përafërt. Orientohuni sipas adresës.',
  editor: {
    pin: 'Pika e ordinancës suaj',
    emptyTitle: 'Vendosni pikën në hartë',
    emptyMessage:
      'Pacientët udhëzohen deri te kjo pikë. Përdorni lokacionin, ngjitni koordinatat ose prekni hartën.',
    townTitle: 'Kjo është vetëm pikënisje',
    townMessage:
      'Pika tregon qendrën e zonës, jo hyrjen tuaj. Përdorni lokacionin kur jeni në ordinancë ose ngjitni koordinatat e saj.',
    mapTitle: 'Kjo pikë është e përafërt',
    mapMessage:
      'Harta nuk i ka rrugët e qytetit. Për pikë të saktë, përdorni lokacionin kur jeni në ordinancë ose ngjitni koordinatat e saj.',
    streetTitle: 'Pika është në rrugën tuaj',
    streetMessage: 'Tërhiqeni deri te hyrja.',
    exactTitle: 'Pikë e saktë',
    undo: 'Zhbëj',
    useLocation: 'Përdor lokacionin tim',
    location: {
      denied:
        'Vizita nuk ka leje për lokacionin. Lejojeni te cilësimet ose ngjitni koordinatat.',
      timeout:
        'Lokacioni nuk u gjet. Provoni sërish afër dritares ose ngjitni koordinatat.',
      imprecise:
        'Lokacioni nuk është mjaft i saktë. Lejoni lokacionin e saktë te cilësimet ose provoni sërish jashtë.',
    },
    outsideKosovo: 'Ky vend është jashtë Kosovës.',
    pasteLabel: 'Koordinatat ose linku i hartës',
    pasteHint:
      'Në aplikacionin e hartave, mbani të shtypur hyrjen tuaj dhe kopjoni koordinatat.',
    pastePlaceholder: 'p.sh. 42.6633, 21.1622',
    noCoordinates: 'Shkruani koordinata si 42.6633, 21.1622.',
    linkWithoutCoordinates:
      'Ky link nuk ka koordinata. Hapeni, mbani të shtypur vendin dhe kopjoni koordinatat.',
  },
};
