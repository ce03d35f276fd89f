import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Baby from 'lucide-react-native/icons/baby';
import Banknote from 'lucide-react-native/icons/banknote';
import Beer from 'lucide-react-native/icons/beer';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import BusFront from 'lucide-react-native/icons/bus-front';
import Car from 'lucide-react-native/icons/car';
import Coffee from 'lucide-react-native/icons/coffee';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Droplet from 'lucide-react-native/icons/droplet';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Film from 'lucide-react-native/icons/film';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Fuel from 'lucide-react-native/icons/fuel';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Music from 'lucide-react-native/icons/music';
import PawPrint from 'lucide-react-native/icons/paw-print';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Pill from 'lucide-react-native/icons/pill';
import Pizza from 'lucide-react-native/icons/pizza';
import Plane from 'lucide-react-native/icons/plane';
import Receipt from 'lucide-react-native/icons/receipt';
import Scissors from 'lucide-react-native/icons/scissors';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sofa from 'lucide-react-native/icons/sofa';
import Tag from 'lucide-react-native/icons/tag';
import Ticket from 'lucide-react-native/icons/ticket';
import TramFront from 'lucide-react-native/icons/tram-front';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Utensils from 'lucide-react-native/icons/utensils';
import Wifi from 'lucide-react-native/icons/wifi';
import Wine from 'lucide-react-native/icons/wine';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

interface CategoryIcon {
  glyph: LucideIcon;
  /** The name that a screen reader announces. */
  label: string;
}

/** The keys are stored in categories.icon, so a key is never renamed or removed. */
export const categoryIcons: Record<string, CategoryIcon> = {
  utensils: { glyph: Utensils, label: 'Knife and fork' },
  coffee: { glyph: Coffee, label: 'Coffee' },
  pizza: { glyph: Pizza, label: 'Pizza' },
  wine: { glyph: Wine, label: 'Wine' },
  beer: { glyph: Beer, label: 'Beer' },
  apple: { glyph: Apple, label: 'Apple' },
  'shopping-cart': { glyph: ShoppingCart, label: 'Shopping cart' },
  'shopping-bag': { glyph: ShoppingBag, label: 'Shopping bag' },
  shirt: { glyph: Shirt, label: 'Shirt' },
  gift: { glyph: Gift, label: 'Gift' },
  'bus-front': { glyph: BusFront, label: 'Bus' },
  car: { glyph: Car, label: 'Car' },
  fuel: { glyph: Fuel, label: 'Fuel pump' },
  bike: { glyph: Bike, label: 'Bicycle' },
  'tram-front': { glyph: TramFront, label: 'Tram' },
  plane: { glyph: Plane, label: 'Plane' },
  house: { glyph: House, label: 'House' },
  sofa: { glyph: Sofa, label: 'Sofa' },
  zap: { glyph: Zap, label: 'Electricity' },
  droplet: { glyph: Droplet, label: 'Water' },
  wifi: { glyph: Wifi, label: 'Wi-Fi' },
  smartphone: { glyph: Smartphone, label: 'Phone' },
  wrench: { glyph: Wrench, label: 'Spanner' },
  'heart-pulse': { glyph: HeartPulse, label: 'Heartbeat' },
  pill: { glyph: Pill, label: 'Pill' },
  dumbbell: { glyph: Dumbbell, label: 'Dumbbell' },
  scissors: { glyph: Scissors, label: 'Scissors' },
  ticket: { glyph: Ticket, label: 'Ticket' },
  film: { glyph: Film, label: 'Film' },
  music: { glyph: Music, label: 'Music' },
  'gamepad-2': { glyph: Gamepad2, label: 'Game controller' },
  'book-open': { glyph: BookOpen, label: 'Book' },
  'graduation-cap': { glyph: GraduationCap, label: 'Graduation cap' },
  baby: { glyph: Baby, label: 'Baby' },
  'paw-print': { glyph: PawPrint, label: 'Paw print' },
  'flower-2': { glyph: Flower2, label: 'Flower' },
  'tree-palm': { glyph: TreePalm, label: 'Palm tree' },
  umbrella: { glyph: Umbrella, label: 'Umbrella' },
  receipt: { glyph: Receipt, label: 'Receipt' },
  landmark: { glyph: Landmark, label: 'Bank' },
  'credit-card': { glyph: CreditCard, label: 'Credit card' },
  'piggy-bank': { glyph: PiggyBank, label: 'Piggy bank' },
  briefcase: { glyph: Briefcase, label: 'Briefcase' },
  banknote: { glyph: Banknote, label: 'Banknote' },
  'hand-coins': { glyph: HandCoins, label: 'Hand with coins' },
  'trending-up': { glyph: TrendingUp, label: 'Rising chart' },
  'hand-heart': { glyph: HandHeart, label: 'Hand with a heart' },
  tag: { glyph: Tag, label: 'Price tag' },
};

export function getCategoryIcon(iconName: string): LucideIcon {
  return categoryIcons[iconName]?.glyph ?? Tag;
}
