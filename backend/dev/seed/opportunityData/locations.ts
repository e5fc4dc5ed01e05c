import type { Region } from "../../../src/domain/enums.ts";

interface Coordinates {
  lat: number;
  lng: number;
}

export const LOCATIONS_BY_TOWN: Record<string, Coordinates & { region: Region }> = {
  "Abong-Mbang": { region: "east", lat: 3.9833, lng: 13.1833 },
  Bafoussam: { region: "west", lat: 5.4778, lng: 10.4176 },
  Bamenda: { region: "north_west", lat: 5.9597, lng: 10.146 },
  Batouri: { region: "east", lat: 4.4333, lng: 14.3667 },
  Bertoua: { region: "east", lat: 4.5773, lng: 13.6846 },
  Buea: { region: "south_west", lat: 4.1534, lng: 9.2423 },
  Douala: { region: "littoral", lat: 4.0483, lng: 9.7043 },
  Dschang: { region: "west", lat: 5.444, lng: 10.0533 },
  Ebolowa: { region: "south", lat: 2.9167, lng: 11.15 },
  Edéa: { region: "littoral", lat: 3.8, lng: 10.1333 },
  Foumban: { region: "west", lat: 5.7266, lng: 10.8987 },
  Garoua: { region: "north", lat: 9.3014, lng: 13.3977 },
  Guider: { region: "north", lat: 9.9333, lng: 13.9467 },
  Kousséri: { region: "far_north", lat: 12.0769, lng: 15.0306 },
  Kribi: { region: "south", lat: 2.9373, lng: 9.9177 },
  Kumba: { region: "south_west", lat: 4.6363, lng: 9.4469 },
  Kumbo: { region: "north_west", lat: 6.2, lng: 10.6667 },
  Limbe: { region: "south_west", lat: 4.0236, lng: 9.2061 },
  Maroua: { region: "far_north", lat: 10.591, lng: 14.3159 },
  Mbalmayo: { region: "centre", lat: 3.5167, lng: 11.5 },
  Meiganga: { region: "adamawa", lat: 6.5167, lng: 14.3 },
  Mfou: { region: "centre", lat: 3.7167, lng: 11.6333 },
  Mokolo: { region: "far_north", lat: 10.7424, lng: 13.8023 },
  Ngaoundéré: { region: "adamawa", lat: 7.3277, lng: 13.5847 },
  Nkongsamba: { region: "littoral", lat: 4.9547, lng: 9.9404 },
  Sangmélima: { region: "south", lat: 2.9333, lng: 11.9833 },
  Tibati: { region: "adamawa", lat: 6.465, lng: 12.6284 },
  Tiko: { region: "south_west", lat: 4.075, lng: 9.36 },
  Yaoundé: { region: "centre", lat: 3.8667, lng: 11.5167 },
};

/** Approximate. An address that is not listed takes the coordinates of its town. */
export const COORDINATES_BY_ADDRESS: Record<string, Coordinates> = {
  "Ancienne route, Bonabéri": { lat: 4.075, lng: 9.665 },
  Bonamoussadi: { lat: 4.094, lng: 9.741 },
  "Carrefour Ndokoti": { lat: 4.044, lng: 9.744 },
  "Carrefour Tonnerre, Bépanda": { lat: 4.068, lng: 9.727 },
  "Marché de New Bell": { lat: 4.031, lng: 9.713 },
  "Rond-point Deïdo": { lat: 4.064, lng: 9.707 },
  "Zone industrielle, Bassa": { lat: 4.031, lng: 9.741 },
  Bastos: { lat: 3.894, lng: 11.51 },
  "Carrefour Mvog-Mbi": { lat: 3.851, lng: 11.522 },
  "Marché Mokolo": { lat: 3.874, lng: 11.5 },
  "Rond-point Express, Biyem-Assi": { lat: 3.836, lng: 11.485 },
};
