# Reinstalls the app's data and signs in as EMAIL with PASSWORD. The device's language is English.
appId: app.smultron
---
- launchApp:
    clearState: true
    permissions:
      location: deny
- extendedWaitUntil:
    visible: Send me a link
    timeout: 60000
# Each field has the same accessibility label as the text above it.
- tapOn:
    text: Email
    index: 1
- inputText: ${EMAIL}
- pressKey: Enter
- inputText: ${PASSWORD}
- pressKey: Enter
- extendedWaitUntil:
    visible:
      id: place-row
    timeout: 30000
