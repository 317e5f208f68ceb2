/** Common German, French and Spanish headers, as `normalizeHeader` spells them, by English header. */
const TRANSLATIONS: Record<string, readonly string[]> = {
  employee: ['mitarbeiter( ?in)?', 'salarie|employe|collaborateur', 'empleado|trabajador'],
  'full name': [
    'name vorname|vor und nachname',
    'nom (et )?prenom',
    'nombre (completo|y apellidos?)',
  ],
  name: ['nom', 'nombre'],
  'first name': ['vorname', 'prenom'],
  'last name': ['nachname|familienname', 'nom de famille', 'apellidos?'],
  'employee number': ['personal ?(nummer|nr)', 'matricule'],
  company: ['firma', 'entreprise|societe', 'empresa'],
  role: ['funktion', 'fonction|poste', 'puesto|cargo'],
  credential: [
    'qualifikation|zertifikat|schulung|unterweisung|nachweis|lizenz',
    'habilitation|formation|certificat',
    'curso|formacion|certificado|certificacion|licencia',
  ],
  'credential number': [
    '(zertifikats?|lizenz|ausweis) ?(nummer|nr)|nummer',
    '(no?|numero) de (certificat|carte|licence|certificado|licencia)|numero',
  ],
  issuer: ['aussteller|ausgestellt von', 'organisme|delivre par', 'emisor|organismo|entidad'],
  'issue date': [
    'ausgestellt( am)?|ausstellungsdatum|gultig (ab|von)',
    'date (d obtention|d emission|de delivrance)|(obtenu|delivre)e? le',
    'fecha de (emision|expedicion|obtencion|realizacion)',
  ],
  'expiry date': [
    'gultig bis|ablauf(datum)?|lauft ab( am)?',
    '(date d )?echeance|date d expiration|expire le|(date de )?fin de validite|valable jusqu au',
    '(fecha de )?(caducidad|vencimiento|expiracion)|valid[oa] hasta',
  ],
  'date of birth': ['geburtsdatum', 'date de naissance', 'fecha de nacimiento'],
  'date hired': ['eintritt(sdatum)?', 'date d (embauche|entree)', 'fecha de (alta|ingreso)'],
  notes: ['bemerkung(en)?', 'commentaires?|remarques?', 'observaciones|notas'],
};

const PATTERNS = Object.entries(TRANSLATIONS).map(([english, sources]) => ({
  english,
  pattern: new RegExp(`^(${sources.join('|')})$`),
}));

/** Returns the English equivalent of a whole normalized header, or null when it has none. */
export function translateHeader(header: string): string | null {
  return PATTERNS.find(({ pattern }) => pattern.test(header))?.english ?? null;
}
