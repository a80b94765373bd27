/** Summaries by title. These concern a regulated sector, which is a scope match. */
export const SECTOR_ARTICLES: Record<string, string> = {
  "Web skimmer hides in a fake consent banner":
    "The script copies payment card data from the checkout pages of online stores.",
  "Point-of-sale malware returns with a memory scraper":
    "It spreads through a remote support tool shared between shops.",
  "Ransomware forces a US hospital group back to paper":
    "The unnamed provider says that patient records may have been copied.",
  "Data breach at a billing service exposes patient data":
    "A stolen password gave access to claims files of clinics in the United States.",
  "Data breach at a Dutch ticket seller exposes customer data":
    "Names, addresses and order histories were left in a public storage bucket.",
  "German retailer reports a data breach through a supplier":
    "Personal data of loyalty members was taken from a marketing platform.",
  "Furniture chain reports a data breach to the California Attorney General":
    "The filing lists names and driving licence numbers.",
  "California residents notified of a fitness app data breach":
    "Credential stuffing exposed profiles and location history.",
  "Attackers alter supplier bank details in ERP systems":
    "The intrusions abuse integration accounts that skip the approval workflow.",
  "Logistics firm discloses ransomware attack in an SEC filing":
    "The Form 8-K says that shipments were delayed for four days.",
  "Parts maker tells the SEC that a cyberattack was material":
    "Its Form 8-K cites lost production and recovery costs.",
  "Cyberattack disrupts billing at a Spanish water utility":
    "Supply was not affected, and the incident was reported within a day.",
  "Ransomware attack halts ticketing at a Belgian railway operator":
    "Trains kept running while sales moved to paper.",
  "DDoS attack takes an Italian bank offline for six hours":
    "Card payments worked, but online banking did not.",
  "Austrian insurer hit by a cyberattack on its IT provider":
    "Claims handling stopped for two days while backups were restored.",
  "Phishing campaign targets US defense contractors":
    "Fake bid invitations lead to a page that relays one-time codes.",
  "Espionage group probes the defense industrial base":
    "The attackers favour small suppliers with exposed remote access.",
  "Stolen token exposed a cloud service used by US federal agencies":
    "The provider revoked it and is reviewing the government cloud's access logs.",
  "Hackers target a government cloud email tenant of US federal agencies":
    "Password spraying hit legacy accounts without multi-factor authentication.",
  "Intruders mapped a US power grid operator's network":
    "The attack reached an engineering workstation but no control system.",
};

/** Summaries by title, for articles that concern no framework. */
export const GENERAL_ARTICLES: Record<string, string> = {
  "QR codes in parking fines lead to phishing pages":
    "The letters copy a city's layout and ask for a small payment.",
  "Browser extension sold to a new owner turns into spyware":
    "An update began to send every visited address to a remote server.",
  "Fake recruiters send coding tests that install a backdoor":
    "The malware runs when the project's dependencies are installed.",
  "Record DDoS attack came from hijacked video recorders":
    "The botnet kept up the flood for less than a minute.",
  "Prompt injection makes an AI assistant forward private notes":
    "Hidden text in a calendar invitation was enough to trigger it.",
  "Infostealer logs are the top way into cloud accounts":
    "Most of the stolen passwords came from unmanaged home computers.",
  "How long should a certificate live?": "Shorter lifetimes make automated renewal a necessity.",
  "Tabletop exercises that people want to attend":
    "Keep them under an hour and let the newest colleague lead.",
  "Android banking trojan poses as a PDF reader":
    "It asks for accessibility access a week after installation.",
  "Exposed Kubernetes dashboards are mining cryptocurrency":
    "The workloads take the names of common system pods.",
  "Zero-day broker raises its price for router exploits":
    "Edge devices now earn more than desktop browsers.",
  "A practical first step toward post-quantum encryption":
    "Start with an inventory of where keys are exchanged.",
  "Voice phishing calls talk support staff into MFA resets":
    "The callers know employee numbers and managers' names.",
  "Police seize the leak site of a ransomware gang":
    "Decryption keys are being offered to past victims.",
};
