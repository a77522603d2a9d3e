appId: app.smultron
name: Save two places, reorder them and find the order after a restart
---
- evalScript: ${output.listName = 'Trip ' + Date.now()}
- runFlow: ../subflows/signIn.yaml

- runFlow:
    file: ../subflows/openPlace.yaml
    env:
      PLACE_ID: pataholm
- tapOn: Save to list|Saved\. Change lists
# The name field is already open if the account has no list.
- runFlow:
    when:
      visible: New list
    commands:
      - tapOn: New list
- tapOn:
    text: List name
    index: 1
- inputText: ${output.listName}
- tapOn: Create and save

- runFlow:
    file: ../subflows/openPlace.yaml
    env:
      PLACE_ID: figeholm
- tapOn: Save to list|Saved\. Change lists
- tapOn: ${output.listName}.*

- launchApp
- runFlow:
    file: ../subflows/openTab.yaml
    env:
      TAB: Lists
- tapOn: ${output.listName}, 2 places.*
- assertVisible: .*67 km · approx\. 58 min.*
# The drag handles are hidden from accessibility, and so from Maestro.
- tapOn:
    id: stop
    index: 1
- tapOn: Move up

- launchApp
- runFlow:
    file: ../subflows/openTab.yaml
    env:
      TAB: Lists
- tapOn: ${output.listName}, 2 places.*
- assertVisible: Navigate leg to Pataholm

- tapOn: Options for ${output.listName}
- tapOn: Delete list
- assertVisible: Deleted .${output.listName}.
