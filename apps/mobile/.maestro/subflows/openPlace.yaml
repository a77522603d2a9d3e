# Opens Place detail for PLACE_ID through a deep link.
appId: app.smultron
---
- openLink: smultron://places/${PLACE_ID}
# The first time, iOS asks whether to open the app.
- runFlow:
    when:
      visible: Open in .Smultron.*
    commands:
      - tapOn: Open
- assertVisible: Directions
