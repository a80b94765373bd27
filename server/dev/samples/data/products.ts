export interface SampleProduct {
  vendor: string;
  product: string;
  /** The release branch, such as `10.2`. */
  branch: string;
  /** The parts of the product in which its flaws are found. */
  components: string[];
}

function defineProduct(
  vendor: string,
  product: string,
  branch: string,
  components: string,
): SampleProduct {
  return { vendor, product, branch, components: components.split(", ") };
}

/** A curated product, because Latest excludes the records of uncurated products. */
export const RECORD_GROUP_PRODUCT = defineProduct(
  "Grafana",
  "Grafana",
  "12.4",
  "alert editor, data source proxy, image renderer",
);

/** Invented vendors, then open-source projects that keyword rules commonly name. */
export const PRODUCTS = {
  gateway: defineProduct("Norvane", "VPN Gateway", "10.2", "web portal, session broker"),
  identity: defineProduct("Kestrova", "Identity Server", "7.4", "SAML endpoint, admin console"),
  mail: defineProduct("Halvern", "Mail Server", "15.1", "webmail client, attachment scanner"),
  transfer: defineProduct("Tidemarq", "File Transfer", "6.8", "upload service, SFTP module"),
  backup: defineProduct("Orlix", "Backup Manager", "12.3", "restore service, agent API"),
  firewall: defineProduct("Brenwick", "Firewall", "9.1", "management console, captive portal"),
  router: defineProduct("Vantrel", "Branch Router", "4.6", "diagnostics page, setup wizard"),
  build: defineProduct("Sorvex", "Build Server", "3.12", "plugin loader, webhook handler"),
  dns: defineProduct("Pellucor", "DNS Appliance", "8.5", "zone importer, REST API"),
  forms: defineProduct("Ardelle", "Forms for WordPress", "5.9", "form builder, export tool"),
  portal: defineProduct("Merivane", "Patient Portal", "2.7", "lab results view, booking API"),
  erp: defineProduct("Ledgerwyn", "ERP", "24.2", "invoice importer, report server"),
  terminal: defineProduct(
    "Tillbrook",
    "Point-of-Sale Terminal",
    "3.3",
    "update agent, receipt service",
  ),
  substation: defineProduct("Voltrane", "Substation Gateway", "2.1", "web interface, DNP3 service"),
  controller: defineProduct("Axbrid", "PLC Runtime", "5.4", "project loader, Modbus service"),
  registry: defineProduct("Nimbrel", "Container Registry", "2.11", "token service, image scanner"),
  helpdesk: defineProduct("Quorvia", "Helpdesk", "11.6", "ticket editor, mail connector"),
  support: defineProduct("Zephrin", "Remote Support", "23.4", "relay server, installer"),
  hypervisor: defineProduct("Harrowen", "Hypervisor", "8.2", "host agent, snapshot service"),
  openssl: defineProduct("OpenSSL", "OpenSSL", "3.5", "certificate parser, TLS handshake"),
  openssh: defineProduct("OpenSSH", "OpenSSH", "10.1", "agent forwarding, SFTP server"),
  nginx: defineProduct("nginx", "nginx", "1.29", "HTTP/3 module, rewrite module"),
  php: defineProduct("PHP", "PHP", "8.4", "stream wrapper, multipart parser"),
};

/** Student projects, plug-ins and home devices, named as loosely as their records name them. */
export const HOBBY_PRODUCTS = [
  defineProduct(
    "campus-coders",
    "Online Bakery Ordering and Delivery Management System",
    "1.0",
    "/admin/edit_cake.php, /cart/add.php, /login.php",
  ),
  defineProduct("tinkerfox92", "notes-mcp", "0.3.1", "read_note, export_vault"),
  defineProduct("Lunwei", "LW-AC1200", "16.03.10", "setWanConfig, formPing"),
  defineProduct(
    "pixelmoss",
    "Sticky Banners – Popups, Countdown Timers & Announcement Bars",
    "2.4.7",
    "the banner shortcode, the import action",
  ),
  defineProduct("oakhollow", "CMS", "4.1", "/install/index.php, /upload.php"),
  defineProduct(
    "Brightnest",
    "Baby Monitor BM-2",
    "1.0.8",
    "the pairing service, the stream handler",
  ),
  defineProduct("quietriver", "tiny-yaml-rs", "0.9.2", "parse_anchor, load_file"),
  defineProduct("campus-coders", "Hostel Laundry Tracker", "1.0", "/search.php, /profile.php"),
];
